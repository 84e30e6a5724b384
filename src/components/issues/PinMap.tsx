import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../adapters/location';
import type { MapHandle } from '../../adapters/mapView';
import { useAdapters } from '../../context/AdaptersContext';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { IssuePinState } from '../../hooks/issues/useIssuePin';
import { useCourseMap } from '../../hooks/map/useCourseMap';
import { spacing } from '../../theme/metrics';
import type { IssuePin } from '../../utils/issues/issuePin';
import { getBoundsAround, isWithinBounds, WORLD_BOUNDS } from '../../utils/map/geometry';
import { IconButton } from '../common/IconButton';
import { OutlineMap } from '../map/OutlineMap';

const PIN_VIEW_RADIUS_M = 50;

interface PinMapProps extends Pick<IssuePinState, 'pin' | 'devicePosition'> {
  onChange: (pin: IssuePin) => void;
}

/** The satellite map with a draggable pin. Offline, the course outline replaces it. */
export function PinMap({ pin, devicePosition, onChange }: PinMapProps) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const CourseMap = useIsOnline() ? MapView : OutlineMap;
  const { polygons, bounds: courseBounds } = useCourseMap();
  const mapRef = useRef<MapHandle>(null);
  const adjustedPinRef = useRef<IssuePin | null>(null);

  // The view follows the pin, except while the user adjusts it.
  useEffect(() => {
    if (!pin || pin === adjustedPinRef.current) return;
    mapRef.current?.showBounds(getBoundsAround(pin, PIN_VIEW_RADIUS_M));
  }, [pin]);

  function setManualPin(position: Coordinates): void {
    const manualPin = { ...position, accuracyM: null, isManual: true };
    if (pin) adjustedPinRef.current = manualPin;
    onChange(manualPin);
  }

  return (
    <>
      <CourseMap
        ref={mapRef}
        label={t('issues.pin.map')}
        initialBounds={
          pin ? getBoundsAround(pin, PIN_VIEW_RADIUS_M) : (courseBounds ?? WORLD_BOUNDS)
        }
        polygons={polygons}
        markers={
          pin
            ? [
                {
                  id: 'pin',
                  position: pin,
                  label: t('issues.pin.label'),
                  shape: 'pin',
                  isSelected: true,
                  isDraggable: true,
                },
              ]
            : []
        }
        userPosition={pin?.isManual ? devicePosition : null}
        onPress={setManualPin}
        onMarkerDragEnd={(_markerId, position) => setManualPin(position)}
      />
      <View style={styles.buttons}>
        {pin?.isManual && devicePosition && (
          <IconButton
            icon="crosshairs-gps"
            variant="floating"
            label={t('issues.pin.usePosition')}
            onPress={() => onChange(devicePosition)}
          />
        )}
        {pin && courseBounds && !isWithinBounds(pin, courseBounds) && (
          <IconButton
            icon="golf"
            variant="floating"
            label={t('map.showCourse')}
            onPress={() => mapRef.current?.showBounds(courseBounds)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: spacing.small, right: spacing.small, gap: spacing.small },
});
