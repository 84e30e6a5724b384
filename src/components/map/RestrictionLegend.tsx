import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { polygonStyles } from '../../theme/mapColors';
import { radii, spacing, touchTargets } from '../../theme/metrics';
import type { Restriction } from '../../utils/applications/restrictions';
import { RestrictionBanner } from '../applications/RestrictionBanner';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

/** Explains the map's shaded areas, and opens the times at which they reopen. */
export function RestrictionLegend({ restrictions }: { restrictions: Restriction[] }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().tones.warning.background;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = new Set(restrictions.flatMap(({ memberAreaIds }) => memberAreaIds)).size;
  if (count === 0) return null;
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={[styles.legend, { backgroundColor }]}>
        <View style={styles.swatch} />
        <AppText variant="label" color="warning">
          {t('map.restricted', { count })}
        </AppText>
        <Icon name="chevron-right" size={18} color="warning" />
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={t('map.restrictedTitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        <RestrictionBanner />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    minHeight: touchTargets.minimum,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.card,
    paddingRight: spacing.gap,
    borderRadius: radii.pill,
  },
  swatch: {
    width: 16,
    height: 16,
    borderRadius: spacing.tight,
    backgroundColor: polygonStyles.restricted.fill,
  },
});
