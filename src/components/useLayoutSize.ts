import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Returns a view's size, which is `estimatedSize` until the first layout, and its `onLayout`. */
export function useLayoutSize(estimatedSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimatedSize);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
