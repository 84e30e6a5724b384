import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';

export function ReportProgress() {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={useTheme().colors.primary} />
      <AppText variant="cardTitle" isCentered>
        {t('reports.preparingTitle')}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {t('reports.preparingMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: spacing.gap, padding: spacing.section },
});
