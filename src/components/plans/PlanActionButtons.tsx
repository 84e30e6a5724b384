import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { useToday } from '../../hooks/common/useNow';
import type { Draft } from '../../hooks/drafting/useDraft';
import { usePublishablePlans } from '../../hooks/plans/usePublishablePlans';
import type { PlanningData } from '../../utils/plans/daySchedule';
import { getPlanState, type PlanRange } from '../../utils/plans/stagedUpdates';
import { Button } from '../common/Button';
import { DiscardChangesButton } from './DiscardChangesButton';
import { PublishButton } from './PublishButton';

interface PlanActionButtonsProps {
  range: PlanRange;
  data: PlanningData;
  draft: Draft;
  onDraftStart: () => void;
  onOpenDay: (date: string) => void;
}

export function PlanActionButtons({
  range,
  data,
  draft,
  onDraftStart,
  onOpenDay,
}: PlanActionButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const [dayState] = range.scope === 'day' ? range.plans.map(getPlanState) : [];
  const isPublishable = usePublishablePlans(range.plans).length > 0;
  const hasDaysLeft = range.plans.some(({ date }) => date >= today);

  function startDraft(): void {
    draft.requestDraft(draft.instructions);
    onDraftStart();
  }

  return (
    <>
      {dayState === 'changed' && <DiscardChangesButton date={range.startDate} />}
      {dayState !== 'changed' && hasDaysLeft && (
        <Button
          label={t('drafting.title')}
          icon={isNarrow ? undefined : 'creation'}
          variant="suggestion"
          flex={1}
          isBusy={draft.isLoading}
          onPress={startDraft}
        />
      )}
      {dayState === 'published' && !isPublishable ? (
        <Button
          label={t('plans.addTask')}
          flex={1}
          onPress={() => navigation.navigate('TaskForm', { date: range.startDate })}
        />
      ) : (
        <PublishButton range={range} data={data} onUnassigned={onOpenDay} />
      )}
    </>
  );
}
