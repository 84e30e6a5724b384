import { useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../src/adapters/mapView';

export const MAP_TEST_ID = 'map';

/** Each marker is a button. The other props, and the bounds on view, are on the root element. */
export function FakeMapView({ ref, initialBounds, ...props }: MapViewProps) {
  const [bounds, setBounds] = useState(initialBounds);
  useImperativeHandle(ref, () => ({ showBounds: setBounds }), []);
  return (
    <View testID={MAP_TEST_ID} aria-label={props.label} {...{ mapState: { ...props, bounds } }}>
      {props.markers?.map(({ id, label }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={label}
          onPress={() => props.onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}
