import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { CleanupPass, TaskRead } from '../../types/api';
import { formatCutDirection } from '../../utils/tasks/tasks';
import { SegmentField } from '../forms/ChoiceField';
import { FormSection } from '../forms/FormSection';
import { NumberField } from '../forms/TextField';
import { CutDirectionField } from './CutDirectionField';

const CLEANUP_PASSES: CleanupPass[] = ['clockwise', 'counterclockwise', 'none'];

interface MowingSectionProps {
  direction: number | null;
  lastCut: TaskRead | undefined;
}

export function MowingSection({ direction, lastCut }: MowingSectionProps) {
  const { t } = useTranslation();
  const { getUnit } = useFormat();
  const lastDirection = lastCut?.cutDirection;
  return (
    <FormSection
      title={t('mowing.title')}
      detail={direction ? formatCutDirection(direction) : undefined}
    >
      <CutDirectionField
        name="cutDirection"
        label={t('mowing.direction')}
        hint={
          lastDirection
            ? t('mowing.lastCut', { direction: formatCutDirection(lastDirection) })
            : undefined
        }
      />
      <NumberField
        name="cutHeight"
        label={t('mowing.height')}
        unit={getUnit('height').symbol}
        isOptional
      />
      <SegmentField
        name="cleanupPass"
        label={t('mowing.cleanupPass')}
        options={CLEANUP_PASSES.map((value) => ({
          value,
          label: t(`mowing.cleanupPasses.${value}`),
        }))}
      />
    </FormSection>
  );
}
