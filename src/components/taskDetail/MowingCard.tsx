import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../../theme/metrics';
import type { TaskRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { CUT_HEIGHT_FRACTION_DIGITS } from '../../utils/tasks/mowing';
import { formatCutDirection } from '../../utils/tasks/tasks';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { FlexColumn, Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { CutDirectionDial } from '../tasks/CutDirectionDial';

/** Renders nothing for a task without mowing instructions. */
export function MowingCard({
  task: { cutDirection, cutHeightMm, cleanupPass },
}: {
  task: TaskRead;
}) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const heightText =
    cutHeightMm === null ? null : formatQuantity('height', cutHeightMm, CUT_HEIGHT_FRACTION_DIGITS);
  const details = joinDetails(
    heightText && t('mowing.heightSummary', { height: heightText }),
    cleanupPass && t(`mowing.cleanupSummaries.${cleanupPass}`),
  );

  if (cutDirection !== null) {
    return (
      <Card>
        <Row gap={spacing.card}>
          <CutDirectionDial direction={cutDirection} size={70} />
          <FlexColumn>
            <AppText variant="secondary">{t('mowing.direction')}</AppText>
            <AppText variant="cardTitle">{formatCutDirection(cutDirection)}</AppText>
            {details ? <AppText variant="secondary">{details}</AppText> : null}
          </FlexColumn>
        </Row>
      </Card>
    );
  }
  if (!details) return null;
  return (
    <RowGroup>
      {heightText && <DetailRow label={t('mowing.height')} value={heightText} />}
      {cleanupPass && (
        <DetailRow
          label={t('mowing.cleanupPass')}
          value={t(`mowing.cleanupPasses.${cleanupPass}`)}
        />
      )}
    </RowGroup>
  );
}
