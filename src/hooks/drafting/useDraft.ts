import { onlineManager, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { fetchDraft, fetchDraftCapabilities } from '../../services/drafts';
import type { PlanCreate, PlanRead, SuggestionRead, UnscheduledRead } from '../../types/api';
import { buildSuggestedTask } from '../../utils/plans/planUpdates';
import type { PlanRange } from '../../utils/plans/stagedUpdates';
import { isSameJob } from '../../utils/tasks/tasks';
import { useErrorToast } from '../common/useErrorToast';
import { useTaskAddition } from '../plans/useTaskAddition';

/** The latest AI draft, as far as it concerns the days on screen. */
export interface Draft {
  isLoading: boolean;
  /** True once the days on screen have been drafted, if the server has a language model. */
  acceptsInstructions: boolean;
  /** Those of the latest request for the days on screen. */
  instructions: string;
  hasIgnoredInstructions: boolean;
  /** Those not yet accepted, discarded or planned by hand. */
  suggestions: SuggestionRead[];
  suggestionCount: number;
  unscheduled: UnscheduledRead[];
  requestDraft: (instructions: string) => void;
  acceptSuggestions: (suggestions: SuggestionRead[]) => void;
  discardSuggestions: (suggestions: SuggestionRead[]) => void;
}

/** A task outside knownTaskIds was staged or added after the request, so the server did not see it. */
function isDuplicate(
  suggestion: SuggestionRead,
  plans: PlanRead[],
  knownTaskIds: Set<string>,
): boolean {
  const tasks = plans.find(({ date }) => date === suggestion.date)?.tasks ?? [];
  return tasks.some((task) => !knownTaskIds.has(task.id) && isSameJob(task, suggestion));
}

export function useDraft({ scope, startDate, plans }: PlanRange): Draft {
  const { t } = useTranslation();
  const api = useApi();
  const addTasks = useTaskAddition();
  const showToast = useToast();
  const showError = useErrorToast();
  const [reviewedIds, setReviewedIds] = useState<ReadonlySet<string>>(new Set());
  const capabilities = useQuery({
    queryKey: ['ai', 'capabilities'],
    queryFn: () => fetchDraftCapabilities(api),
  });
  const request = useMutation({
    mutationFn: ({ instructions, ...plan }: PlanCreate & { instructions: string }) =>
      fetchDraft(api, plan, instructions),
    onMutate: () => ({ savedTasks: plans.flatMap((plan) => plan.savedPlan?.tasks ?? []) }),
    onError: showError,
    onSuccess({ items }) {
      setReviewedIds(new Set());
      if (items.length === 0) showToast({ tone: 'info', message: t('drafting.nothingToAdd') });
    },
  });

  const isRangeRequested =
    request.variables?.scope === scope && request.variables.date === startDate;
  const instructions = (isRangeRequested && request.variables?.instructions) || '';
  const isOnScreen = (item: { date: string }): boolean =>
    plans.some(({ date }) => date === item.date);
  const items = request.data?.items.filter(isOnScreen) ?? [];
  const knownTaskIds = new Set(
    [...items, ...(request.context?.savedTasks ?? [])].map(({ id }) => id),
  );
  const suggestions = items.filter(
    (item) => !reviewedIds.has(item.id) && !isDuplicate(item, plans, knownTaskIds),
  );

  function markReviewed(reviewed: SuggestionRead[]): void {
    setReviewedIds(new Set([...reviewedIds, ...reviewed.map(({ id }) => id)]));
  }

  // A suggestion is accepted once a plan has its id, whether from here or from the task form.
  const plannedIds = new Set(plans.flatMap((plan) => plan.tasks.map(({ id }) => id)));
  const acceptedSuggestions = suggestions.filter(({ id }) => plannedIds.has(id));
  if (acceptedSuggestions.length > 0) markReviewed(acceptedSuggestions);

  return {
    isLoading: request.isPending,
    acceptsInstructions: isRangeRequested && capabilities.data?.acceptsInstructions === true,
    instructions,
    hasIgnoredInstructions: instructions !== '' && request.data?.instructionsApplied === false,
    suggestions,
    suggestionCount: items.length,
    unscheduled: request.data?.unscheduled.filter(isOnScreen) ?? [],
    requestDraft(text) {
      if (!onlineManager.isOnline())
        return showToast({ tone: 'danger', message: t('errors.offline') });
      request.mutate({ scope, date: startDate, instructions: text.trim() });
    },
    acceptSuggestions: (accepted) =>
      addTasks(
        plans.map((plan) => ({
          plan,
          tasks: accepted.filter(({ date }) => date === plan.date).map(buildSuggestedTask),
        })),
      ),
    discardSuggestions: markReviewed,
  };
}
