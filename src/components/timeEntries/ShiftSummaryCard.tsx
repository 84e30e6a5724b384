import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { radii, spacing } from '../../theme/metrics';
import type { TimeEntryRead } from '../../types/api';
import { isMissingClockOut } from '../../utils/timeEntries/shifts';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { FlexColumn, Row } from '../common/Row';
import { SyncBadge } from '../common/SyncBadge';
import { CorrectedBadge } from '../corrections/CorrectedBadge';
import { ShiftDuration } from './ShiftDuration';

function TimeBox({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  const backgroundColor = useTheme().colors.background;
  return (
    <FlexColumn accessible style={[styles.timeBox, { backgroundColor }]}>
      <Row gap={spacing.tight}>
        <Icon name={icon} size={18} color="textSecondary" />
        <AppText variant="secondary">{label}</AppText>
      </Row>
      <AppText variant="header">{value}</AppText>
    </FlexColumn>
  );
}

export function ShiftSummaryCard({ entry }: { entry: TimeEntryRead }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const openText = t(
    isMissingClockOut(entry) ? 'timeEntries.missingClockOut' : 'timeEntries.stillClockedIn',
  );
  return (
    <Card>
      <Row gap={spacing.gap}>
        <FlexColumn>
          <AppText variant="secondary">{t('timeEntries.worked')}</AppText>
          <ShiftDuration entry={entry} variant="title" />
          <Row gap={spacing.tight} isWrapping>
            {entry.addedByManager && (
              <Badge label={t('timeEntries.addedByManager')} icon="pencil-outline" tone="neutral" />
            )}
            {entry.flags.length > 0 && !entry.needsReview && (
              <Badge label={t('timeEntries.reviewed')} icon="check" tone="success" />
            )}
            <CorrectedBadge correctedAt={entry.correctedAt} />
            <SyncBadge recordId={entry.id} />
          </Row>
        </FlexColumn>
        <Avatar name={entry.userName} size={52} />
      </Row>
      <Row>
        <TimeBox icon="login" label={t('timeEntries.clockIn')} value={formatTime(entry.clockIn)} />
        <TimeBox
          icon="logout"
          label={t('timeEntries.clockOut')}
          value={entry.clockOut ? formatTime(entry.clockOut) : openText}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  timeBox: { alignSelf: 'stretch', padding: spacing.gap, borderRadius: radii.input },
});
