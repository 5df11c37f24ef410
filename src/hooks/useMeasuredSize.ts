import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../types/geometry';

/** Returns a view's last non-empty size (null before layout) and the `onLayout` handler that records it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return [size, handleLayout];
}
