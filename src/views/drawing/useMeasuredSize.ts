import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../utils/diagram';

/** The size is null until the first layout. A hidden view reports no area, and keeps its size. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function measureSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const width = Math.floor(layout.width);
    const height = Math.floor(layout.height);
    if (width === 0) return;
    setSize(current =>
      current?.width === width && current.height === height ? current : { width, height },
    );
  }

  return [size, measureSize];
}
