import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../adapters/mapView';
import { useAdapters } from '../../context/AdaptersContext';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { spacing } from '../../theme/metrics';
import { Badge } from '../common/Badge';
import { OutlineMap } from '../map/OutlineMap';

/** The satellite map. Offline, the same shapes are drawn without imagery. */
export function SetupMap(mapProps: MapViewProps) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const isOnline = useIsOnline();
  return (
    <View style={styles.map}>
      {isOnline ? <MapView {...mapProps} /> : <OutlineMap {...mapProps} />}
      {!isOnline && (
        <View style={styles.notice}>
          <Badge icon="cloud-off-outline" tone="neutral" label={t('outline.noImagery')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  notice: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.gap,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
