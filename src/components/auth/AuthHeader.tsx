import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Row } from '../common/Row';
import { BackButton } from '../layout/BackButton';
import { BrandBackground } from '../layout/BrandBackground';

/** Fills the height that the form leaves. Its lower edge lies under the form's rounded corners. */
export function AuthHeader({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <BrandBackground />
      {isCompact ? (
        <Row>
          <BrandMark size={36} />
          <AppText variant="title" color="onHeader" allowFontScaling={false}>
            {t('auth.appName')}
          </AppText>
        </Row>
      ) : (
        <View style={styles.brand}>
          <BrandMark size={96} />
          <AppText variant="display" color="onHeader" allowFontScaling={false} style={styles.name}>
            {t('auth.appName')}
          </AppText>
          <AppText color="onHeaderSecondary" isCentered>
            {t('auth.tagline')}
          </AppText>
        </View>
      )}
      <View style={styles.backButton}>
        <BackButton color="onHeader" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -radii.header,
    padding: spacing.card,
    paddingBottom: spacing.card + radii.header,
  },
  brand: { alignItems: 'center' },
  name: { marginTop: spacing.card, marginBottom: 2 },
  backButton: { position: 'absolute', top: 10, left: spacing.margin },
});
