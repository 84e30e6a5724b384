import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { SETTINGS_SECTIONS } from '../../components/course/settingsSections';
import { SetupProgressPanel } from '../../components/course/SetupProgressPanel';
import { GradientScreen } from '../../components/layout/GradientScreen';
import { useCourse } from '../../context/AccountContext';
import {
  useSettingsSummaries,
  type SettingsTileName,
} from '../../hooks/course/useSettingsSummaries';
import { useSetupProgress } from '../../hooks/course/useSetupProgress';
import type { StackScreenProps } from '../../navigation/routes';
import { radii, spacing } from '../../theme/metrics';

const TILE_ORDER: SettingsTileName[] = [
  'people',
  'areas',
  'machines',
  'products',
  'location',
  'branding',
];
/** At the default font size. With large text, the tiles form one column. */
const MIN_TILE_WIDTH = 124;

export function AdminSettingsScreen({ navigation }: StackScreenProps<'AdminSettings'>) {
  const { t } = useTranslation();
  const course = useCourse();
  const { query } = useSetupProgress();
  const summaries = useSettingsSummaries();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <GradientScreen
      overline={course.name}
      title={t('settings.title')}
      query={query}
      headerContent={<SetupProgressPanel />}
    >
      <QueryBoundary query={query}>
        <View style={styles.grid}>
          {TILE_ORDER.map((name) => {
            const { routeName, icon, tone } = SETTINGS_SECTIONS[name];
            return (
              <Card
                key={name}
                style={[styles.tile, { minWidth }]}
                onPress={() => navigation.navigate(routeName)}
              >
                <IconTile icon={icon} tone={tone} size={56} />
                <View>
                  <AppText variant="cardTitle">
                    {name === 'location' ? t('course.title') : t(`setup.steps.${name}.title`)}
                  </AppText>
                  <AppText variant="secondary">{summaries[name]}</AppText>
                </View>
              </Card>
            );
          })}
        </View>
      </QueryBoundary>
    </GradientScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.card, borderRadius: radii.tile },
});
