import { useEffect, useEffectEvent, useState } from 'react';

import type { AddressedNotification } from '../../adapters/push';
import { useCurrentUser } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useNotificationActions } from '../../hooks/notifications/useNotificationActions';
import { usePushDelivery } from '../../hooks/notifications/usePushDelivery';
import type { NotificationRead } from '../../types/api';
import { NotificationBanner } from './NotificationBanner';
import { NotificationPermissionSheet } from './NotificationPermission';

/** Handles pushes and taps for the signed-in user. Mount it after the navigator, which it uses. */
export function NotificationHost() {
  const { push } = useAdapters();
  const currentUserId = useCurrentUser().id;
  const { openNotification } = useNotificationActions();
  const [alert, setAlert] = useState<NotificationRead | null>(null);
  usePushDelivery(setAlert);

  const handleTap = useEffectEvent(({ userId, notification }: AddressedNotification) => {
    if (userId === currentUserId) openNotification(notification);
  });
  useEffect(() => push.subscribeToTaps((tapped) => handleTap(tapped)), [push]);

  return (
    <>
      {alert && (
        <NotificationBanner
          key={alert.id}
          payload={alert.payload}
          onOpen={() => openNotification(alert)}
          onDismiss={() => setAlert(null)}
        />
      )}
      <NotificationPermissionSheet />
    </>
  );
}
