import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { touchTargets } from '../../theme/metrics';
import { logError } from '../../utils/logError';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const PROVIDER_URL = 'https://open-meteo.com/';

/** The provider's licence requires this credit and link. */
export function WeatherCredit() {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(PROVIDER_URL).catch(logError)}
      style={styles.link}
    >
      <AppText variant="caption" isCentered style={styles.text}>
        {t('weather.credit')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: touchTargets.minimum, alignSelf: 'center', justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
