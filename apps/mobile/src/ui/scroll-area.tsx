import { createContext, type ReactNode, type RefObject, useRef } from 'react';
import {
  type HostInstance,
  ScrollView,
  type ScrollViewInstance,
  type ScrollViewProps,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from './theme';

export interface ScrollAreaProps extends ScrollViewProps {
  ref?: RefObject<ScrollViewInstance | null>;
}

/** Scrolls the nearest `ScrollArea` to one of its descendants. */
export const ScrollToViewContext = createContext<((view: HostInstance) => void) | null>(null);

export function ScrollArea({ ref, children, ...props }: ScrollAreaProps): ReactNode {
  const defaultRef = useRef<ScrollViewInstance>(null);
  const scrollRef = ref ?? defaultRef;
  const contentRef = useRef<HostInstance>(null);
  const animated = !useReducedMotion();

  function scrollToView(view: HostInstance): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top - SPACING.lg, animated }),
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      // A keyboard can then scroll content that has no control in it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={{ outlineOffset: -2 }}
    >
      <View ref={contentRef} collapsable={false}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
