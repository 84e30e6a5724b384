import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsAdmin } from '../../context/AccountContext';
import { useStoredState } from '../../hooks/common/useStoredState';
import { useSetupProgress } from '../../hooks/course/useSetupProgress';
import { spacing } from '../../theme/metrics';
import type { SetupStep } from '../../utils/course/setupSteps';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { FormSection } from '../forms/FormSection';
import { SETTINGS_SECTIONS } from './settingsSections';

function SetupStepRow({ name, isDone }: SetupStep) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { routeName, icon, tone } = SETTINGS_SECTIONS[name];
  return (
    <ListRow
      title={t(`setup.steps.${name}.title`)}
      subtitle={isDone ? undefined : t(`setup.steps.${name}.purpose`)}
      icon={icon}
      tone={isDone ? 'neutral' : tone}
      trailing={isDone ? <Badge label={t('common.done')} icon="check" tone="success" /> : undefined}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

function SetupChecklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { steps, doneCount, nextStep } = useSetupProgress();
  const dismissal = useStoredState<boolean>('setup-checklist-dismissed');
  if (!nextStep || !dismissal.isLoaded || dismissal.value) return null;

  const progressText = t('setup.progress', { doneCount, stepCount: steps.length });
  const hasAreas = steps.some(({ name, isDone }) => name === 'areas' && isDone);
  return (
    <FormSection title={t('setup.title')} detail={progressText}>
      <ProgressBar fraction={doneCount / steps.length} label={t('setup.title')} />
      {!hasAreas && (
        <>
          <AppText variant="secondary">{t('courseImport.shortcut')}</AppText>
          <Button
            label={t('courseImport.start')}
            icon="file-import-outline"
            onPress={() => navigation.navigate('CourseImport')}
          />
        </>
      )}
      <View style={styles.steps}>
        {steps.map((step) => (
          <SetupStepRow key={step.name} {...step} />
        ))}
      </View>
      {hasAreas && (
        <Button label={t('setup.skip')} variant="text" onPress={() => dismissal.storeValue(true)} />
      )}
    </FormSection>
  );
}

/** Renders nothing for other roles than the administrator, or once every step is done or skipped. */
export function SetupChecklistCard() {
  return useIsAdmin() ? <SetupChecklist /> : null;
}

const styles = StyleSheet.create({
  steps: { marginHorizontal: -spacing.card, marginBottom: -spacing.small },
});
