import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Polygon } from 'react-native-maps';

import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: View,
    Polygon: jest.fn(() => null),
    PROVIDER_GOOGLE: 'google',
  };
});

const BASE_PROPS = { label: 'Map', initialBounds: { south: 40, west: -74, north: 42, east: -70 } };
const RING = [
  [10, 60],
  [11, 60],
  [11, 61],
  [10, 60],
];
const PIN = { id: 'pin', label: 'Pin', shape: 'pin', position: { lat: 41, lon: -73 } };
const COORDINATE = { latitude: 41.5, longitude: -72.5 };

function buildPolygon(id, coordinates, type = 'Polygon') {
  return { id, variant: 'green', geometry: { type, coordinates } };
}

test("shows Google's satellite imagery", async () => {
  await render(<NativeMapView {...BASE_PROPS} />);

  expect(screen.getByLabelText('Map').props).toMatchObject({
    provider: 'google',
    mapType: 'satellite',
  });
});

test('draws each part of a MultiPolygon with its holes', async () => {
  const polygon = buildPolygon('area', [[RING, RING], [RING]], 'MultiPolygon');

  await render(<NativeMapView {...BASE_PROPS} polygons={[polygon]} />);

  expect(Polygon.mock.calls.map(([{ holes }]) => holes.length)).toEqual([1, 0]);
});

test('redraws one of 400 polygons when one changes', async () => {
  const polygons = Array.from({ length: 400 }, (_, index) => buildPolygon(String(index), [RING]));
  await render(<NativeMapView {...BASE_PROPS} polygons={polygons} />);
  Polygon.mockClear();

  const changedPolygons = polygons.with(7, { ...polygons[7], variant: 'restricted' });
  await screen.rerender(<NativeMapView {...BASE_PROPS} polygons={changedPolygons} />);

  expect(Polygon).toHaveBeenCalledTimes(1);
});

test('reports the position of a press', async () => {
  const onPress = jest.fn();
  await render(<NativeMapView {...BASE_PROPS} onPress={onPress} />);

  await fireEvent.press(screen.getByLabelText('Map'), { nativeEvent: { coordinate: COORDINATE } });

  expect(onPress).toHaveBeenCalledWith({ lat: 41.5, lon: -72.5 });
});

test("does not report a marker's press as a press of the map", async () => {
  const onPress = jest.fn();
  await render(<NativeMapView {...BASE_PROPS} onPress={onPress} />);

  await fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('reports where a marker was dropped', async () => {
  const onMarkerDragEnd = jest.fn();
  await render(<NativeMapView {...BASE_PROPS} markers={[PIN]} onMarkerDragEnd={onMarkerDragEnd} />);

  await fireEvent(screen.getByLabelText('Pin'), 'dragEnd', {
    nativeEvent: { coordinate: COORDINATE },
  });

  expect(onMarkerDragEnd).toHaveBeenCalledWith('pin', { lat: 41.5, lon: -72.5 });
});

test('stops rasterising a marker once it is drawn', async () => {
  await render(<NativeMapView {...BASE_PROPS} markers={[PIN]} />);

  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getByLabelText('Pin')).toHaveProp('tracksViewChanges', false);
});

test('applies bounds that were requested before the map was ready', async () => {
  const ref = createRef();
  await render(<NativeMapView {...BASE_PROPS} ref={ref} />);
  await act(async () => ref.current.showBounds({ south: 10, west: 20, north: 12, east: 24 }));

  await fireEvent(screen.getByLabelText('Map'), 'mapReady');
  await fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [{ latitude: 11, longitude: 22, latitudeDelta: 2, longitudeDelta: 4 }, 350],
  ]);
});

test('does not move the camera of a map that has no size yet', async () => {
  await render(<NativeMapView {...BASE_PROPS} />);

  await fireEvent(screen.getByLabelText('Map'), 'mapReady');

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});
