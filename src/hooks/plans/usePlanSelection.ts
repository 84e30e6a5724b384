import { useCallback, useState } from 'react';

import type { TabRoutes } from '../../navigation/routes';
import type { PlanScope } from '../../types/api';
import { useToday } from '../common/useNow';

interface PlanSelection {
  date: string;
  scope: PlanScope;
  selectDate: (date: string) => void;
  selectScope: (scope: PlanScope) => void;
}

/**
 * The Plan Editor's date and scope, which each navigation with params resets.
 * They are not written back to params, because that re-renders every navigator.
 */
export function usePlanSelection(params: TabRoutes['Plan']): PlanSelection {
  const today = useToday();
  const [selection, setSelection] = useState(params);
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setSelection(params);
  }
  return {
    date: selection?.date ?? today,
    scope: selection?.scope ?? 'day',
    selectDate: useCallback((date) => setSelection((current) => ({ ...current, date })), []),
    selectScope: useCallback((scope) => setSelection((current) => ({ ...current, scope })), []),
  };
}
