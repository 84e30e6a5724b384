import type { WheelEvent } from 'react';

import type { MapViewProps } from '../../src/adapters/mapView';
import { OutlineSurface } from '../../src/components/map/OutlineSurface';
import { useOutlineViewport } from '../../src/hooks/map/useOutlineViewport';

const WHEEL_PIXELS_PER_DOUBLING = 300;

/** The drawn outline stands in for satellite imagery. The mouse wheel stands in for a pinch. */
export function PreviewMapView(props: MapViewProps) {
  const viewport = useOutlineViewport(props);

  function zoomAtPointer({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const zoomFactor = 2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING);
    viewport.zoomMap(zoomFactor, { x: clientX - left, y: clientY - top });
  }

  return (
    <div onWheel={zoomAtPointer} style={{ display: 'flex', flex: 1 }}>
      <OutlineSurface {...props} viewport={viewport} />
    </div>
  );
}
