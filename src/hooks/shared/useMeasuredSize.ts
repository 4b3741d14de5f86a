import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../modules/geometry/types';

/** Returns a view's size, null before its first layout, and its `onLayout` handler. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A view on an inactive screen can report a zero size.
    if (width > 0) {
      setSize(current =>
        current?.width === width && current.height === height
          ? current
          : { width, height },
      );
    }
  }, []);
  return [size, handleLayout] as const;
}
