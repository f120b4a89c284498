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
  const place = useRef({ following: true, holding: false, offset: 0, height: 0 });

  const follow = (): void => {
    if (place.current.following) ref.current?.scrollToEnd({ animated: false });
  };

  useEffect(() => {
    if (!lastWritten) return;
    place.current.following = true;
    ref.current?.scrollToEnd({ animated: false });
  }, [lastWritten]);

  return {
    holdPlace: () => void (place.current.holding = true),
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onLayout: follow,
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const atEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < SLACK;
        // Content that grows also leaves the end behind, but only the reader scrolls upwards.
        if (atEnd || contentOffset.y < place.current.offset) place.current.following = atEnd;
        if (!place.current.holding) place.current.offset = contentOffset.y;
      },
      onContentSizeChange: (_width, height) => {
        const { holding, offset, height: before } = place.current;
        place.current = { ...place.current, height, holding: false };
        if (holding) ref.current?.scrollTo({ y: offset + height - before, animated: false });
        else follow();
      },
    },
  };
}
