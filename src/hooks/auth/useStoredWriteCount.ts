import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { countUnsentWrites } from '../../sync/writeStorage';
import { logError } from '../../utils/logError';

/** Returns how many unsent writes the signed-out users of this phone have left on it. */
export function useStoredWriteCount(): number {
  const [count, setCount] = useState(0);
  useEffect(() => void countUnsentWrites(AsyncStorage).then(setCount, logError), []);
  return count;
}
