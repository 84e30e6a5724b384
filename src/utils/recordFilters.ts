import type { QueryParams } from '../types/apiRoutes';

/** The query parameters that every record list and summary takes. */
export type RecordFilter = NonNullable<QueryParams<'GET /summaries/hours'>>;

/** A filter without a value matches every record. */
export function matchesFilterValue<Value>(
  value: Value,
  filterValue: Value | null | undefined,
): boolean {
  return !filterValue || value === filterValue;
}

/** Decides whether an unsynced record belongs in a list. from and to are both inclusive. */
export function matchesRecordFilter(
  record: { localDate: string; userId: string },
  { from, to, userId }: RecordFilter,
): boolean {
  return (
    (!from || record.localDate >= from) &&
    (!to || record.localDate <= to) &&
    matchesFilterValue(record.userId, userId)
  );
}
