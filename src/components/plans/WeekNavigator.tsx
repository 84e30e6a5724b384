import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCourse } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { spacing, touchTargets } from '../../theme/metrics';
import { addLocalDays, DAYS_PER_WEEK, getWeekEnd, getWeekStart } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { TextLink } from '../common/TextLink';
import { Touchable } from '../common/Touchable';
import { LocalPicker } from '../forms/LocalPicker';

interface WeekNavigatorProps {
  date: string;
  onChange: (date: string) => void;
}

/** Names the week of date, and moves to another week or to any date. */
export function WeekNavigator({ date, onChange }: WeekNavigatorProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const { firstDayOfWeek } = useCourse();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekStart = getWeekStart(date, firstDayOfWeek);
  const weekLabel = formatDateRange(weekStart, getWeekEnd(weekStart));

  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        aria-label={`${t('plans.goToDate')}: ${weekLabel}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.title}
      >
        <AppText variant="strong">{weekLabel}</AppText>
        <Icon name="menu-down" color="textSecondary" />
      </Touchable>
      {weekStart !== getWeekStart(today, firstDayOfWeek) && (
        <TextLink label={t('time.today')} onPress={() => onChange(today)} />
      )}
      <IconButton
        icon="chevron-left"
        label={t('plans.previousWeek')}
        onPress={() => onChange(addLocalDays(date, -DAYS_PER_WEEK))}
      />
      <IconButton
        icon="chevron-right"
        label={t('plans.nextWeek')}
        onPress={() => onChange(addLocalDays(weekStart, DAYS_PER_WEEK))}
      />
      {isPickerOpen && (
        <LocalPicker
          title={t('plans.goToDate')}
          mode="date"
          value={date}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            onChange(pickedDate);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacing.gap, marginBottom: -spacing.small, marginRight: -spacing.gap },
  title: { flex: 1, minHeight: touchTargets.minimum, flexDirection: 'row', alignItems: 'center' },
});
