import { useState } from 'react';

/**
 * Returns value as it was on the first render. An edit form finds its changes against this:
 * against a refetched record, its untouched fields would revert another user's changes.
 */
export function useInitialValue<Value>(value: Value): Value {
  const [initialValue] = useState(value);
  return initialValue;
}
