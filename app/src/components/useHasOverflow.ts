import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Layout values are rounded to pixels, so equal heights can differ slightly. */
const TOLERANCE = 1;

/** Tracks whether a scroll view's content is taller than the view. Spread `scrollViewProps` on that view. */
export function useHasOverflow() {
  const heightsRef = useRef({ view: Infinity, content: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);

  function setHeight(name: 'view' | 'content', height: number): void {
    heightsRef.current[name] = height;
    setHasOverflow(heightsRef.current.content > heightsRef.current.view + TOLERANCE);
  }

  return {
    hasOverflow,
    scrollViewProps: {
      onLayout: (event: LayoutChangeEvent) => setHeight('view', event.nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => setHeight('content', height),
    },
  };
}
