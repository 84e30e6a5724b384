import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useCourse, useCurrentUser } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { fetchNewNotifications, showSystemNotifications } from '../../sync/notificationDelivery';
import { refreshNotifiedQueries } from '../../sync/queryRefresh';
import type { NotificationRead } from '../../types/api';
import { ApiError, NetworkError } from '../../utils/apiError';
import { logError } from '../../utils/logError';
import { selectAlerts } from '../../utils/notifications';

const FETCH_RETRY_DELAY_MS = 10_000;

/** A failed request is routine without signal, and is repeated; any other error is logged. */
function logDeviceError(error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof ApiError)) logError(error);
}

/** Receives the user's pushes while mounted. onAlert runs only while the app is in the foreground. */
export function usePushDelivery(onAlert: (notification: NotificationRead) => void): void {
  const adapters = useAdapters();
  const { push } = adapters;
  const { api, queryClient } = useSession();
  const account = { user: useCurrentUser(), course: useCourse() };

  const deliverNotifications = useEffectEvent(async (): Promise<void> => {
    const notifications = await fetchNewNotifications(api, account.user.id);
    if (notifications.length === 0) return;
    void refreshNotifiedQueries(queryClient, notifications);
    const alerts = selectAlerts(notifications);
    if (alerts[0] && focusManager.isFocused()) onAlert(alerts[0]);
    await showSystemNotifications(adapters, account, alerts);
  });

  useEffect(() => {
    let isSubscribed = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function handlePush(): void {
      deliverNotifications().catch((error: unknown) => {
        logDeviceError(error);
        clearTimeout(retryTimer);
        if (isSubscribed) retryTimer = setTimeout(handlePush, FETCH_RETRY_DELAY_MS);
      });
    }

    const service = push.createService(api);
    // The token lasts as long as the session. If this fails, the first stream registers it.
    const registration = { queryKey: ['push-tokens'], queryFn: () => service.register() };
    void Promise.allSettled([queryClient.query({ ...registration, staleTime: 'static' })]);
    push.startBackgroundPolling().catch(logError);
    const unsubscribe = service.onReceive(handlePush);
    return () => {
      isSubscribed = false;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [push, api, queryClient]);
}
