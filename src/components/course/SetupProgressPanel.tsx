import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSetupProgress } from '../../hooks/course/useSetupProgress';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { FlexColumn, Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { HeaderPanel } from '../layout/HeaderPanel';
import { SETTINGS_SECTIONS } from './settingsSections';

/** Leads to the next set-up step from a gradient header. Renders nothing once all are done. */
export function SetupProgressPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { steps, doneCount, nextStep } = useSetupProgress();
  return (
    nextStep && (
      <Touchable onPress={() => navigation.navigate(SETTINGS_SECTIONS[nextStep.name].routeName)}>
        <HeaderPanel>
          <Row>
            <FlexColumn>
              <AppText variant="strong" color="onHeader">
                {t('setup.panelTitle', { doneCount, stepCount: steps.length })}
              </AppText>
              <AppText variant="secondary" color="onHeaderSecondary">
                {t(`setup.steps.${nextStep.name}.next`)}
              </AppText>
            </FlexColumn>
            <Icon name="chevron-right" color="onHeader" />
          </Row>
          <ProgressBar
            fraction={doneCount / steps.length}
            label={t('setup.title')}
            color="accent"
          />
        </HeaderPanel>
      </Touchable>
    )
  );
}
