import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { radii, spacing } from '../../theme/metrics';
import { joinDetails } from '../../utils/lists';
import { AppText } from '../common/AppText';
import type { BadgeProps } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { OutlookCard } from './OutlookCard';

/** Seven columns have no room for larger text. Each has a full label for screen readers. */
const MAX_CELL_FONT_SCALE = 1.2;

interface DailyAlert {
  date: string;
  /** Null when the day has no result. */
  isAlert: boolean | null;
  value?: string;
}

interface DailyAlertCardProps extends Omit<ComponentProps<typeof OutlookCard>, 'badge' | 'value'> {
  /** The first is the one that the card's summary and badge describe. */
  alerts: DailyAlert[];
}

/** A card for a risk that is either on or off each day. */
export function DailyAlertCard({ alerts, summary, advice, ...cardProps }: DailyAlertCardProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatDate } = useFormat();

  function getBadge(isAlert: boolean | null): BadgeProps {
    if (isAlert === null) return { label: t('turf.noResult'), icon: 'minus', tone: 'neutral' };
    return isAlert
      ? { label: t('turf.warning'), icon: 'alert', tone: 'danger' }
      : { label: t('turf.low'), icon: 'check', tone: 'success' };
  }

  const isCurrentAlert = alerts[0]?.isAlert ?? null;
  return (
    <OutlookCard
      {...cardProps}
      summary={isCurrentAlert === null ? t('weather.unavailable') : summary}
      advice={isCurrentAlert === null ? undefined : advice}
      badge={getBadge(isCurrentAlert)}
    >
      <Row gap={spacing.tight}>
        {alerts.map(({ date, isAlert, value }) => {
          const { label, icon, tone } = getBadge(isAlert);
          const backgroundColor = isAlert ? tones.danger.background : colors.background;
          return (
            <View
              key={date}
              accessible
              aria-label={joinDetails(formatDate(date, 'weekday'), label, value)}
              style={[styles.cell, { backgroundColor }]}
            >
              <AppText variant="caption" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
                {formatDate(date, 'shortWeekday')}
              </AppText>
              <Icon name={icon} size={18} color={tone} />
              {value ? (
                <AppText variant="caption" color="text" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
                  {value}
                </AppText>
              ) : null}
            </View>
          );
        })}
      </Row>
    </OutlookCard>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.small,
    borderRadius: radii.input,
  },
});
