import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../common/ActionTile';
import { Row } from '../common/Row';

export const QuickActions = memo(function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={10}>
      <ActionTile
        label={t('today.logMachine')}
        icon="engine-outline"
        tone="info"
        onPress={() => navigation.navigate('MachineLogForm')}
      />
      <ActionTile
        label={t('today.logApplication')}
        icon="spray"
        tone="success"
        onPress={() => navigation.navigate('ApplicationForm')}
      />
      <ActionTile
        label={t('today.measureTurf')}
        icon="ruler"
        tone="warning"
        onPress={() => navigation.navigate('MeasurementForm')}
      />
    </Row>
  );
});
