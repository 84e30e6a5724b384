/** A field of a record as the user reads it. A missing value is empty. */
export interface FieldText {
  label: string;
  value: string;
}

export interface FieldChange extends FieldText {
  /** Undefined when there is nothing to compare, as for a deleted record. */
  previousValue?: string;
}

/** Both lists have the same fields in the same order. */
export function listFieldChanges(previous: FieldText[], current: FieldText[]): FieldChange[] {
  return current
    .map((field, index) => ({ ...field, previousValue: previous[index]?.value }))
    .filter(({ value, previousValue }) => value !== previousValue);
}
