import { useImperativeHandle, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapViewProps } from '../../adapters/mapView';
import { getBoundsCenter } from '../../utils/map/geometry';
import {
  centerBounds,
  createProjection,
  offsetPosition,
  zoomBounds,
  type Point,
  type Projection,
} from '../../utils/map/mapProjection';
import { useMapFrame } from './useMapFrame';

export interface OutlineViewport {
  projection: Projection;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Moves the drawing by offset pixels. */
  panMap: (offset: Point) => void;
  /** Zooms around focalPoint, or around the centre without one. */
  zoomMap: (zoomFactor: number, focalPoint?: Point) => void;
}

export function useOutlineViewport({ ref, initialBounds, insets }: MapViewProps): OutlineViewport {
  const [bounds, setBounds] = useState(initialBounds);
  const { frame, onLayout } = useMapFrame(insets);
  useImperativeHandle(ref, () => ({ showBounds: setBounds }), []);

  return {
    projection: createProjection(bounds, frame),
    onLayout,
    panMap: ({ x, y }) =>
      setBounds((current) => {
        const projection = createProjection(current, frame);
        const center = offsetPosition(projection, getBoundsCenter(current), { x: -x, y: -y });
        return centerBounds(current, center);
      }),
    zoomMap: (zoomFactor, focalPoint) =>
      setBounds((current) => {
        const focus = focalPoint
          ? createProjection(current, frame).convertToPosition(focalPoint)
          : getBoundsCenter(current);
        return zoomBounds(current, zoomFactor, focus);
      }),
  };
}
