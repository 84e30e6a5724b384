/** List operations that return the same array when they change nothing. */

interface Identified {
  id: string;
}

/** Adds record at the start, unless the list has it: a lost response leaves a write queued. */
export function insertRecord<Item extends Identified>(records: Item[], record: Item): Item[] {
  return records.some(({ id }) => id === record.id) ? records : [record, ...records];
}

export function updateRecord<Item extends Identified>(
  records: Item[],
  recordId: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  if (!records.some(({ id }) => id === recordId)) return records;
  return records.map((record) => (record.id === recordId ? { ...record, ...changes } : record));
}

export function removeRecord<Item extends Identified>(records: Item[], recordId: string): Item[] {
  const remainingRecords = records.filter(({ id }) => id !== recordId);
  return remainingRecords.length === records.length ? records : remainingRecords;
}

export function indexById<Item extends Identified>(records: Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

export function listByIds<Item>(itemsById: Map<string, Item>, ids: string[]): Item[] {
  return ids.flatMap((id) => itemsById.get(id) ?? []);
}

/** Returns the fields of next that differ from previous: the body of a PATCH. */
export function pickChangedFields<Fields extends object>(
  previous: Partial<Record<keyof Fields, unknown>>,
  next: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in next) {
    if (JSON.stringify(next[name]) !== JSON.stringify(previous[name])) changes[name] = next[name];
  }
  return changes;
}
