import { useStoredState } from '../common/useStoredState';

const MAX_RECENT_COUNT = 4;

interface RecentOptions<Option, Value> {
  sortedOptions: Option[];
  rememberValues: (values: Value[]) => void;
}

/** Moves the user's recent choices to the top, under the "None" option if there is one. */
export function useRecentOptions<Option extends { value: unknown }>(
  recentName: string | undefined,
  options: Option[],
): RecentOptions<Option, Option['value']> {
  const { value, storeValue } = useStoredState<unknown[]>(recentName && `recent:${recentName}`);
  const recentValues = value ?? [];
  const leadingOptions = [null, ...recentValues].flatMap((recentValue) =>
    options.filter((option) => option.value === recentValue),
  );
  return {
    sortedOptions: [...new Set([...leadingOptions, ...options])],
    rememberValues: (values) =>
      storeValue([...new Set([...values, ...recentValues])].slice(0, MAX_RECENT_COUNT)),
  };
}
