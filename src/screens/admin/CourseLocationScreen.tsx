import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../adapters/location';
import type { MapHandle, MapMarker } from '../../adapters/mapView';
import { Button } from '../../components/common/Button';
import { PermissionBanner } from '../../components/common/PermissionBanner';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { MapPanel } from '../../components/outlines/MapPanel';
import { SetupMap } from '../../components/outlines/SetupMap';
import { useCourse } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useCourseActions } from '../../hooks/course/useCourseActions';
import { usePositionRequest } from '../../hooks/course/usePositionRequest';
import { useForm } from '../../hooks/forms/useForm';
import { TYPICAL_COURSE_RADIUS_M, useCourseMap } from '../../hooks/map/useCourseMap';
import { getCourseLocation, LOCATION_SCHEMA } from '../../utils/course/courseForms';
import { formatCoordinates, parseCoordinates } from '../../utils/map/coordinateText';
import { getBoundsAround, WORLD_BOUNDS } from '../../utils/map/geometry';

export function CourseLocationScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const savedLocation = getCourseLocation(useCourse());
  const courseMap = useCourseMap();
  const { updateCourse } = useCourseActions();
  const mapRef = useRef<MapHandle>(null);
  const form = useForm({
    initialValues: { coordinates: savedLocation ? formatCoordinates(savedLocation) : '' },
    schema: LOCATION_SCHEMA,
    async onSubmit({ coordinates }) {
      await updateCourse({ ...parseCoordinates(coordinates) });
      showToast({ message: t('courseLocation.saved') });
    },
  });

  function centerMap(position: Coordinates | null): void {
    if (position) mapRef.current?.showBounds(getBoundsAround(position, TYPICAL_COURSE_RADIUS_M));
  }

  const positionRequest = usePositionRequest((position) => {
    if (!position) return showToast({ tone: 'danger', message: t('courseLocation.noFix') });
    void form.setFieldValue('coordinates', formatCoordinates(position));
    centerMap(position);
  });

  function movePin(position: Coordinates): void {
    positionRequest.cancelRequest();
    void form.setFieldValue('coordinates', formatCoordinates(position));
  }

  const position = parseCoordinates(form.values.coordinates);
  const markers: MapMarker[] = position
    ? [
        {
          id: 'course',
          position,
          label: t('courseLocation.pin'),
          shape: 'pin',
          tone: 'success',
          icon: 'golf',
          isSelected: true,
          isDraggable: true,
        },
      ]
    : [];
  return (
    <FormScreen
      form={form}
      title={t('courseLocation.title')}
      subtitle={t('courseLocation.subtitle')}
      submitLabel={t('courseLocation.save')}
      isFullBleed
    >
      <SetupMap
        ref={mapRef}
        label={t('courseLocation.map')}
        initialBounds={courseMap.bounds ?? WORLD_BOUNDS}
        polygons={courseMap.polygons}
        markers={markers}
        onPress={movePin}
        onMarkerDragEnd={(_markerId, dropPosition) => movePin(dropPosition)}
      />
      <MapPanel>
        <TextField
          name="coordinates"
          label={t('courseLocation.coordinates')}
          hint={t('courseLocation.hint')}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={(text) => {
            positionRequest.cancelRequest();
            centerMap(parseCoordinates(text));
          }}
        />
        {positionRequest.isDenied ? (
          <PermissionBanner
            icon="map-marker-off-outline"
            title={t('courseLocation.deniedTitle')}
            message={t('courseLocation.deniedMessage')}
          />
        ) : (
          <Button
            label={t('courseLocation.usePosition')}
            icon="crosshairs-gps"
            variant="outline"
            isCompact
            isBusy={positionRequest.isPending}
            onPress={positionRequest.requestPosition}
          />
        )}
      </MapPanel>
    </FormScreen>
  );
}
