import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's measured width, 0 until its first layout, and its `onLayout` handler. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [
    width,
    // A hidden screen reports 0; the last real width stays valid for when it returns.
    ({ nativeEvent: { layout } }) => setWidth((previousWidth) => layout.width || previousWidth),
  ];
}
