import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface ResultScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  recordResultLayout(event: LayoutChangeEvent): void;
  scrollToResult(): void;
}

/** Keeps the start of the reply, or the answer field below it, inside the viewport. */
export function useResultScroll(hasQuestion: boolean): ResultScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const resultLayout = useRef({ y: 0, height: 0 });

  function scrollToResult(): void {
    if (hasQuestion) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ y: resultLayout.current.y });
  }

  function recordResultLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Expanding the captured message changes only `y`, and must not scroll that message away.
    const isResized = Math.abs(layout.height - resultLayout.current.height) > 1;
    resultLayout.current = layout;
    if (isResized) scrollToResult();
  }

  return { scrollViewRef, recordResultLayout, scrollToResult };
}
