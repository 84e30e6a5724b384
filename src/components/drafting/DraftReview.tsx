import { useTranslation } from 'react-i18next';

import type { Draft } from '../../hooks/drafting/useDraft';
import type { PlanScope } from '../../types/api';
import type { PlanningData } from '../../utils/plans/daySchedule';
import { Banner } from '../common/Banner';
import { Skeleton } from '../common/Skeleton';
import { DraftInstructions } from './DraftInstructions';
import { SuggestionCard } from './SuggestionCard';
import { UnscheduledWork } from './UnscheduledWork';

interface DraftReviewProps {
  draft: Draft;
  scope: PlanScope;
  data: PlanningData;
}

export function DraftReview({ draft, scope, data }: DraftReviewProps) {
  const { t } = useTranslation();
  if (draft.isLoading) {
    return (
      <>
        <Banner
          tone="suggestion"
          icon="creation"
          title={t('drafting.loading')}
          message={t('drafting.loadingHint')}
        />
        <Skeleton cardCount={1} />
      </>
    );
  }
  return (
    <>
      {draft.hasIgnoredInstructions && (
        <Banner
          tone="warning"
          icon="message-alert-outline"
          title={t('drafting.instructionsIgnored')}
          message={t('drafting.instructionsIgnoredHint')}
        />
      )}
      <SuggestionCard draft={draft} scope={scope} data={data} />
      {draft.acceptsInstructions && <DraftInstructions draft={draft} />}
      <UnscheduledWork items={draft.unscheduled} data={data} />
    </>
  );
}
