import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Counts the times that a view has become taller since it was first laid out. */
export function useGrowth() {
  const lastHeight = useRef(0);
  const [timesGrown, setTimesGrown] = useState(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (lastHeight.current > 0 && layout.height > lastHeight.current) {
      setTimesGrown(times => times + 1);
    }
    lastHeight.current = layout.height;
  }

  return { timesGrown, onLayout };
}
