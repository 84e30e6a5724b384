import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useWeekdayOptions } from '../../hooks/users/useWeekdayOptions';
import { radii, spacing } from '../../theme/metrics';
import type { UserRead } from '../../types/api';
import { formatWorkingHours, getShiftMinutes } from '../../utils/users/users';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

function WeekdayCell({ label, isWorkingDay }: { label: string; isWorkingDay: boolean }) {
  const { colors, tones } = useTheme();
  const color = isWorkingDay ? 'success' : 'textSecondary';
  const backgroundColor = isWorkingDay ? tones.success.background : colors.background;
  return (
    <View style={[styles.cell, { backgroundColor }]}>
      <AppText variant="badge" color={color} allowFontScaling={false}>
        {label}
      </AppText>
      <Icon name={isWorkingDay ? 'check' : 'minus'} size={16} color={color} />
    </View>
  );
}

export function WorkingWeekCard({ user }: { user: UserRead }) {
  const { t } = useTranslation();
  const formatter = useFormat();
  const weekdays = useWeekdayOptions();
  const workingDays = weekdays.filter(({ value }) => user.workingDays.includes(value));
  const workingDayNames = workingDays.map(({ label }) => label).join(', ') || t('common.none');
  return (
    <Card>
      <Row isSpread isWrapping>
        <AppText variant="header">{formatWorkingHours(user, formatter)}</AppText>
        <AppText variant="secondary">
          {t('people.weeklyHours', {
            duration: formatter.formatDuration(workingDays.length * getShiftMinutes(user)),
          })}
        </AppText>
      </Row>
      <Row
        accessible
        aria-label={`${t('people.workingDays')}: ${workingDayNames}`}
        gap={spacing.tight}
      >
        {weekdays.map((weekday) => (
          <WeekdayCell
            key={weekday.value}
            label={weekday.label}
            isWorkingDay={workingDays.includes(weekday)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.small,
    borderRadius: radii.input,
  },
});
