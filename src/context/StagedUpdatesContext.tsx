import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import {
  readStoredValue,
  useUserStorageKey,
  writeStoredValue,
} from '../hooks/common/useStoredState';
import type { PlanUpdate } from '../types/api';
import { logError } from '../utils/logError';
import { countChanges } from '../utils/plans/stagedUpdates';
import { useRequiredContext } from './useRequiredContext';

type UpdatesByDate = Record<string, PlanUpdate>;

interface StagedUpdates {
  updatesByDate: UpdatesByDate;
  /** Replaces the staged update of date. An update with no changes deletes it. */
  setStagedUpdate: (date: string, update: PlanUpdate) => void;
}

const StagedUpdatesContext = createContext<StagedUpdates | null>(null);

function replaceUpdate(
  updatesByDate: UpdatesByDate | null,
  date: string,
  update: PlanUpdate,
): UpdatesByDate {
  const entries = Object.entries({ ...updatesByDate, [date]: update });
  return Object.fromEntries(entries.filter(([, staged]) => countChanges(staged) > 0));
}

/** Holds the manager's unpublished edits of published plans. They survive a restart. */
export function StagedUpdatesProvider({ children }: PropsWithChildren) {
  const storageKey = useUserStorageKey('staged-plan-updates');
  // Null until storage has been read.
  const [updatesByDate, setUpdatesByDate] = useState<UpdatesByDate | null>(null);

  useEffect(() => {
    if (!storageKey) return;
    readStoredValue<UpdatesByDate>(storageKey)
      .then((stored) => setUpdatesByDate((current) => ({ ...stored, ...current })))
      .catch(logError);
  }, [storageKey]);

  useEffect(() => {
    if (storageKey && updatesByDate) writeStoredValue(storageKey, updatesByDate);
  }, [storageKey, updatesByDate]);

  const value = useMemo<StagedUpdates>(
    () => ({
      updatesByDate: updatesByDate ?? {},
      setStagedUpdate: (date, update) =>
        setUpdatesByDate((current) => replaceUpdate(current, date, update)),
    }),
    [updatesByDate],
  );
  return <StagedUpdatesContext value={value}>{children}</StagedUpdatesContext>;
}

export function useStagedUpdates(): StagedUpdates {
  return useRequiredContext(StagedUpdatesContext, 'StagedUpdatesContext');
}
