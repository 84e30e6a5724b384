import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import type { PermissionSource, PermissionStatus } from '../../adapters/permissions';
import { logError } from '../../utils/logError';

export interface Permission {
  /** Null until getPermission has resolved. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Reads the permission again on each return to the app, since Settings may have changed it. */
export function usePermission(source: PermissionSource): Permission {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readStatus = (): void => void source.getPermission().then(setStatus, logError);
    readStatus();
    return focusManager.subscribe(readStatus);
  }, [source]);

  const requestPermission = useCallback(async () => {
    const newStatus = await source.requestPermission();
    setStatus(newStatus);
    return newStatus;
  }, [source]);

  return { status, requestPermission };
}
