import { useTranslation } from 'react-i18next';

import { spacing } from '../../theme/metrics';
import { ActionTile } from '../common/ActionTile';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';

interface EmptyPlanProps {
  onCopy: () => void;
  onAddTask: () => void;
}

export function EmptyPlan({ onCopy, onAddTask }: EmptyPlanProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="cardTitle" isCentered>
        {t('plans.emptyTitle')}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {t('plans.emptyMessage')}
      </AppText>
      <Row gap={spacing.gap}>
        <ActionTile
          icon="content-copy"
          tone="info"
          label={t('planCopy.day.title')}
          onPress={onCopy}
        />
        <ActionTile icon="plus" tone="success" label={t('plans.addTask')} onPress={onAddTask} />
      </Row>
    </Card>
  );
}
