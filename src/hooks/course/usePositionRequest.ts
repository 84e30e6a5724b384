import { useEffect, useEffectEvent, useState } from 'react';

import type { Coordinates } from '../../adapters/location';
import { useAdapters } from '../../context/AdaptersContext';
import { useLocationPermission } from '../common/useLocationPermission';

const POSITION_TIMEOUT_MS = 20_000;

interface PositionRequest {
  isPending: boolean;
  isDenied: boolean;
  requestPosition: () => Promise<void>;
  /** Ignores the pending fix, so that it cannot move a manually set pin. */
  cancelRequest: () => void;
}

/** Requests one GPS fix. onResult receives null when there is none within POSITION_TIMEOUT_MS. */
export function usePositionRequest(
  onResult: (position: Coordinates | null) => void,
): PositionRequest {
  const { location } = useAdapters();
  const permission = useLocationPermission();
  const [isPending, setIsPending] = useState(false);
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  const finishRequest = useEffectEvent((position: Coordinates | null) => {
    if (!isPending) return;
    setIsPending(false);
    onResult(position);
  });
  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => finishRequest(null), POSITION_TIMEOUT_MS);
    location.getCurrentPosition().then(
      (position) => finishRequest(position),
      () => finishRequest(null),
    );
    return () => clearTimeout(timer);
  }, [isPending, location]);

  return {
    isPending,
    isDenied: hasRequestedPermission && permission.status === 'denied',
    async requestPosition() {
      setIsPending((await permission.requestPermission()) === 'granted');
      setHasRequestedPermission(true);
    },
    cancelRequest: () => setIsPending(false),
  };
}
