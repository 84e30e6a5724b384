import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import type { PermissionStatus } from '../../adapters/permissions';
import { useAdapters } from '../../context/AdaptersContext';
import { logError } from '../../utils/logError';

interface LocationPermission {
  /** Null until the phone has answered. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Reads the permission again on each return to the app, since Settings may have changed it. */
export function useLocationPermission(): LocationPermission {
  const { location } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readStatus = (): void => void location.getPermission().then(setStatus, logError);
    readStatus();
    return focusManager.subscribe(readStatus);
  }, [location]);

  const requestPermission = useCallback(async () => {
    const answer = await location.requestPermission();
    setStatus(answer);
    return answer;
  }, [location]);

  return { status, requestPermission };
}
