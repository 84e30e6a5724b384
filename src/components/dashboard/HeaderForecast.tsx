import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCourse } from '../../context/AccountContext';
import { useToday } from '../../hooks/common/useNow';
import { spacing } from '../../theme/metrics';
import type { WeatherDayRead } from '../../types/api';
import { listWeekAhead } from '../../utils/weather/weather';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { FlexColumn, Row } from '../common/Row';
import { HeaderPanel } from '../layout/HeaderPanel';
import { WeatherStrip } from '../weather/WeatherStrip';

export function HeaderForecast({ days }: { days: WeatherDayRead[] }) {
  const { t } = useTranslation();
  const hasLocation = useCourse().lat !== null;
  const week = listWeekAhead(days, useToday());
  if (week.length === 0) {
    return (
      <HeaderPanel>
        <Row accessible gap={spacing.gap}>
          <Icon name="weather-cloudy-alert" size={32} color="onHeader" />
          <FlexColumn>
            <AppText variant="strong" color="onHeader">
              {t('weather.unavailable')}
            </AppText>
            <AppText variant="secondary" color="onHeaderSecondary">
              {t(hasLocation ? 'weather.noForecast' : 'weather.noLocation')}
            </AppText>
          </FlexColumn>
        </Row>
      </HeaderPanel>
    );
  }
  return (
    <View style={styles.forecast}>
      <WeatherStrip days={week} />
      <AppText variant="caption" color="onHeaderSecondary" isCentered>
        {t('weather.credit')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: { gap: 6, marginTop: -spacing.tight, marginBottom: -spacing.gap },
});
