import { useEffect, useRef, type RefObject } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";

/** This close to the end, the reader counts as being there. */
const SLACK = 48;

type NewestInView = {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Call it before content is added at the top, so that what is being read stays put. */
  holdPlace: () => void;
};

/** Keeps a scroll view at its end until the reader scrolls up. It goes there again when `lastWritten` is a new id. */
export function useNewestInView(lastWritten: string | undefined): NewestInView {
  const ref = useRef<ScrollView>(null);
  const place = useRef({ following: true, offset: 0, height: 0 });
  const heldOffset = useRef<number>(undefined);

  const follow = (): void => {
    if (place.current.following) ref.current?.scrollToEnd({ animated: false });
  };

  useEffect(() => {
    if (!lastWritten) return;
    place.current.following = true;
    ref.current?.scrollToEnd({ animated: false });
  }, [lastWritten]);

  return {
    holdPlace: () => {
      // Scroll events are throttled, so the last one may be behind.
      heldOffset.current = ref.current?.getNativeScrollRef()?.scrollTop;
      place.current.following = false;
    },
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onLayout: follow,
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const atEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < SLACK;
        // Content that grows also leaves the end behind, but only the reader scrolls upwards.
        if (atEnd || contentOffset.y < place.current.offset) place.current.following = atEnd;
        place.current.offset = contentOffset.y;
      },
      onContentSizeChange: (_width, height) => {
        if (heldOffset.current === undefined) follow();
        else ref.current?.scrollTo({ y: heldOffset.current + height - place.current.height, animated: false });
        heldOffset.current = undefined;
        place.current.height = height;
      },
    },
  };
}
