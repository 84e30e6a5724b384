import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { MapViewProps } from '../../adapters/mapView';
import type { Point, Size } from '../../utils/map/mapProjection';

interface MapFrame {
  /** The part of the view that insets leave uncovered. */
  frame: Point & Size;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures a drawn map. The window's size is the fallback until the first layout. */
export function useMapFrame(
  { top, bottom }: MapViewProps['insets'] = { top: 0, bottom: 0 },
): MapFrame {
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<Size>(windowSize);
  return {
    frame: { x: 0, y: top, width, height: height - top - bottom },
    onLayout({ nativeEvent: { layout } }) {
      // A screen under the current one can be laid out with no size.
      if (layout.width > 0) setSize(layout);
    },
  };
}
