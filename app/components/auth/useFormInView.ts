import { useRef, type RefObject } from "react";
import type { LayoutChangeEvent, ScrollView, ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/constants/design";

type Watched = { ref: RefObject<View | null>; onLayout: (event: LayoutChangeEvent) => void };

/** Props to spread on the room above the keyboard, on the scroll view that fills it, and on the form inside. */
export type FormInView = {
  room: Watched;
  scroller: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  form: Watched;
};

/**
 * Scrolls the form's message and button into view when the keyboard opens or a message appears.
 * The system does that for the field alone. A form that does not fit is shown from its top.
 */
export function useFormInView(): FormInView {
  const room = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const form = useRef<View>(null);
  const last = useRef({ offset: 0, room: 0, form: 0 });
  // The foot of the room lies under the home bar, or as far under the keyboard.
  const clearance = useSafeAreaInsets().bottom + space.sm;

  function reveal(): void {
    room.current?.measureInWindow((_x, roomTop, _width, roomHeight) =>
      form.current?.measureInWindow((_formX, top, _formWidth, height) => {
        const distance = top - roomTop + Math.min(height + clearance - roomHeight, 0);
        if (distance > 0) scroller.current?.scrollTo({ y: last.current.offset + distance, animated: false });
      }),
    );
  }

  function noteHeight(part: "room" | "form", { nativeEvent: { layout } }: LayoutChangeEvent): void {
    const before = last.current[part];
    last.current[part] = layout.height;
    if (before > 0 && before !== layout.height) reveal();
  }

  return {
    room: { ref: room, onLayout: (event) => noteHeight("room", event) },
    form: { ref: form, onLayout: (event) => noteHeight("form", event) },
    scroller: {
      ref: scroller,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => void (last.current.offset = nativeEvent.contentOffset.y),
    },
  };
}
