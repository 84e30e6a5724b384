import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../adapters/mapView';
import { useOutlineViewport } from '../../hooks/map/useOutlineViewport';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { OutlineSurface } from './OutlineSurface';

const ZOOM_STEP = 2;

/** Replaces the satellite map where a position has to be chosen offline. */
export function OutlineMap(props: MapViewProps) {
  const { t } = useTranslation();
  const viewport = useOutlineViewport(props);
  return (
    <>
      <OutlineSurface {...props} viewport={viewport} />
      <View style={styles.zoomButtons}>
        <IconButton
          icon="plus"
          variant="floating"
          label={t('map.zoomIn')}
          onPress={() => viewport.zoomMap(ZOOM_STEP)}
        />
        <IconButton
          icon="minus"
          variant="floating"
          label={t('map.zoomOut')}
          onPress={() => viewport.zoomMap(1 / ZOOM_STEP)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  zoomButtons: {
    position: 'absolute',
    top: spacing.small,
    left: spacing.small,
    gap: spacing.small,
  },
});
