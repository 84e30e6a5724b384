import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Timeline } from '../../components/common/Timeline';
import { BrandBackground } from '../../components/layout/BrandBackground';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useCourse } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import type { StackScreenProps } from '../../navigation/routes';
import { radii, spacing } from '../../theme/metrics';
import { formatToken } from '../../utils/users/credentials';

const STEPS = [
  { id: 'open', icon: 'cellphone' },
  { id: 'code', icon: 'form-textbox' },
  { id: 'password', icon: 'lock-outline' },
] as const;

/** Shows an invitation or reset token, which the server returns only once. */
export function OneTimeTokenScreen({ navigation, route }: StackScreenProps<'OneTimeToken'>) {
  const { name, email, language, purpose, token } = route.params;
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const course = useCourse();
  const showToast = useToast();
  const showError = useErrorToast();
  const code = formatToken(token);

  function copyCode(): void {
    setStringAsync(code).then(() => showToast({ message: t('invitation.copied') }), showError);
  }

  function shareCode(): void {
    sharing
      .shareText(t(`${purpose}.shareText`, { lng: language, course: course.name, code, email }))
      .catch(showError);
  }

  return (
    <ScrollScreen
      title={t(`${purpose}.title`)}
      subtitle={name}
      actions={<Button label={t('common.done')} flex={1} onPress={navigation.goBack} />}
    >
      <View style={styles.codeCard}>
        <BrandBackground />
        <AppText variant="label" color="onHeaderSecondary" isCentered>
          {t(`${purpose}.code`)}
        </AppText>
        <AppText variant="title" color="accent" isCentered selectable>
          {code}
        </AppText>
        <AppText variant="secondary" color="onHeaderSecondary" isCentered>
          {t(`${purpose}.validity`)}
        </AppText>
        <Row gap={spacing.gap} style={styles.codeActions}>
          <Button
            label={t('invitation.copy')}
            variant="onHeader"
            isCompact
            flex={1}
            onPress={copyCode}
          />
          <Button
            label={t('common.share')}
            variant="accent"
            isCompact
            flex={1}
            onPress={shareCode}
          />
        </Row>
      </View>
      <Banner
        tone="info"
        icon="email-fast-outline"
        title={t(`${purpose}.emailed`, { email })}
        message={t(`${purpose}.shownOnce`)}
      />
      <SectionHeader title={t('invitation.stepsTitle')} />
      <Card>
        <Timeline
          events={STEPS.map(({ id, icon }) => ({
            id,
            icon,
            tone: 'success',
            title: t(`invitation.steps.${id}.title`),
            subtitle: t(
              id === 'open' ? `${purpose}.steps.open.subtitle` : `invitation.steps.${id}.subtitle`,
            ),
          }))}
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  codeCard: {
    gap: spacing.tight,
    padding: spacing.card,
    paddingTop: spacing.section,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  codeActions: { marginTop: spacing.card },
});
