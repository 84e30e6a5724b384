import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeInDown, LayoutAnimationConfig } from 'react-native-reanimated';

import { useFormat } from '../../hooks/common/useFormat';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { useLocationPermission } from '../../hooks/common/useLocationPermission';
import { useClock } from '../../hooks/timeEntries/useClock';
import { useCurrentShift } from '../../hooks/timeEntries/useCurrentShift';
import { spacing, touchTargets } from '../../theme/metrics';
import type { TimeEntryRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { SyncBadge } from '../common/SyncBadge';
import { Touchable } from '../common/Touchable';
import { HeaderPanel } from '../layout/HeaderPanel';
import { ShiftDuration } from '../timeEntries/ShiftDuration';

const TRANSITION_DURATION_MS = 260;

function getPositionName({
  flags,
  boundaryDistanceM,
}: TimeEntryRead): 'offSite' | 'noLocation' | 'onSite' | null {
  if (flags.includes('offSite')) return 'offSite';
  if (flags.includes('noLocation')) return 'noLocation';
  return boundaryDistanceM === null ? null : 'onSite';
}

interface ShiftPanelProps {
  entry: TimeEntryRead;
  isLocating: boolean;
  onToggle: () => void;
}

function ShiftPanel({ entry, isLocating, onToggle }: ShiftPanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const durationVariant = useIsNarrowScreen() ? 'header' : 'title';
  const positionName = isLocating ? 'locating' : getPositionName(entry);
  const statusText = entry.clockOut
    ? t('clock.clockedOutAt', { time: formatTime(entry.clockOut) })
    : joinDetails(
        t('timeEntries.clockedInAt', { time: formatTime(entry.clockIn) }),
        positionName && t(`clock.position.${positionName}`),
      );
  return (
    <HeaderPanel style={styles.panel}>
      <Touchable
        onPress={() => navigation.navigate('TimeEntryDetail', { entryId: entry.id })}
        style={styles.status}
      >
        <AppText variant="secondary" color="onHeaderSecondary">
          {statusText}
        </AppText>
        <Row isWrapping style={styles.figures}>
          <ShiftDuration entry={entry} variant={durationVariant} color="onHeader" />
          {!isLocating && <SyncBadge recordId={entry.id} />}
        </Row>
      </Touchable>
      <Button
        label={t(entry.clockOut ? 'clock.clockIn' : 'clock.clockOut')}
        variant={entry.clockOut ? 'accent' : 'onHeader'}
        onPress={onToggle}
        style={styles.toggle}
      />
    </HeaderPanel>
  );
}

/** Precedes the phone's own permission prompt. */
function LocationExplanation() {
  const { t } = useTranslation();
  if (useLocationPermission().status !== 'undetermined') return null;
  return (
    <AppText variant="secondary" color="onHeaderSecondary" isCentered>
      {t('clock.locationExplanation')}
    </AppText>
  );
}

/** One large button before the day's first shift, and that shift's status from then on. */
export const ClockPanel = memo(function ClockPanel() {
  const { t } = useTranslation();
  const { openEntry, closedEntry } = useCurrentShift();
  const { isLocating, toggleClock } = useClock();
  const entry = openEntry ?? closedEntry;
  return (
    <LayoutAnimationConfig skipEntering>
      {entry ? (
        <Animated.View
          key={openEntry ? 'open' : 'closed'}
          entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
        >
          <ShiftPanel
            entry={entry}
            isLocating={isLocating}
            onToggle={() => toggleClock(openEntry)}
          />
        </Animated.View>
      ) : (
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          style={styles.firstClockIn}
        >
          <Button
            label={t('clock.clockIn')}
            icon="clock-outline"
            variant="accent"
            onPress={() => toggleClock(undefined)}
            style={styles.largeButton}
          />
          <LocationExplanation />
        </Animated.View>
      )}
    </LayoutAnimationConfig>
  );
});

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 14 },
  // The status takes the spare width, until the button wraps and fills a line of its own.
  status: { flexGrow: 100, flexBasis: 128, minHeight: touchTargets.minimum },
  figures: { rowGap: 2 },
  toggle: { flexGrow: 1, paddingHorizontal: 14 },
  firstClockIn: { gap: spacing.small },
  largeButton: { minHeight: 68 },
});
