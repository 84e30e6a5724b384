import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../theme/metrics';
import { ActionTile } from '../common/ActionTile';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

/** A manager's own field work. None of it needs the Dashboard's data or a connection. */
export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('dashboard.quickActions')} />
      <RowGroup>
        <ListRow
          icon="clipboard-check-outline"
          title={t('dashboard.myDay')}
          subtitle={t('dashboard.myDayHint')}
          onPress={() => navigation.navigate('MyDay')}
        />
      </RowGroup>
      <Row gap={spacing.gap}>
        <ActionTile
          icon="camera-outline"
          tone="danger"
          label={t('today.reportIssue')}
          onPress={() => navigation.navigate('IssueForm')}
        />
        <ActionTile
          icon="ruler"
          tone="warning"
          label={t('dashboard.measureTurf')}
          onPress={() => navigation.navigate('MeasurementBatch')}
        />
      </Row>
      <Row gap={spacing.gap}>
        <ActionTile
          icon="engine-outline"
          tone="info"
          label={t('today.logMachine')}
          onPress={() => navigation.navigate('MachineLogForm')}
        />
        <ActionTile
          icon="spray"
          tone="success"
          label={t('today.logSpray')}
          onPress={() => navigation.navigate('ApplicationForm')}
        />
      </Row>
    </>
  );
}
