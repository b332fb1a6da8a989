import { useRef } from 'react';
import type { NativeScrollEvent, ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ScrollAreaProps } from '../../../ui/scroll-area';

interface ScrollToEnd {
  scrollProps: ScrollAreaProps;
  scrollToEnd: () => void;
}

/** Keeps a scroll view at its end while comments load into it, until the reader scrolls up. */
export function useScrollToEnd(startsAtEnd: boolean): ScrollToEnd {
  const ref = useRef<ScrollViewInstance>(null);
  const isFollowing = useRef(startsAtEnd);
  const lastOffset = useRef(0);
  const animated = !useReducedMotion();

  function scrollToEnd(): void {
    isFollowing.current = true;
    ref.current?.scrollToEnd({ animated });
  }

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    // The offset also decreases when the content shrinks, but then the view is still at its end.
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    if (contentOffset.y < lastOffset.current && !isAtEnd) isFollowing.current = false;
    lastOffset.current = contentOffset.y;
  }

  return {
    scrollToEnd,
    scrollProps: {
      ref,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => handleScroll(nativeEvent),
      onContentSizeChange: () => isFollowing.current && scrollToEnd(),
    },
  };
}
