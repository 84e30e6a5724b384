import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { useAuthentication } from '../../context/SessionContext';
import { parsePasswordLink } from '../../navigation/linking';
import { navigationRef } from '../../navigation/navigationRef';
import { ConfirmSheet } from '../common/ConfirmSheet';

function openPasswordForm(token: string): void {
  navigationRef.reset({
    index: 1,
    routes: [{ name: 'SignIn' }, { name: 'SetPassword', params: { source: 'link', token } }],
  });
}

/** Opens invitation and reset links. Mount it after the navigator, which it uses. */
export function PasswordLinkHost() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { session, signOut } = useAuthentication();
  const [unconfirmedToken, setUnconfirmedToken] = useState<string | null>(null);
  /** The token to open as soon as the current session ends. */
  const deferredTokenRef = useRef<string | null>(null);
  if (!session && unconfirmedToken) setUnconfirmedToken(null);

  const handleUrl = useEffectEvent((url: string) => {
    const token = parsePasswordLink(url);
    if (!token) return;
    if (!session) return openPasswordForm(token);
    deferredTokenRef.current = token;
    setUnconfirmedToken(token);
  });
  useEffect(() => links.subscribe((url) => handleUrl(url)), [links]);

  // The form's route exists only once the sign-out has rendered.
  useEffect(() => {
    if (session || !deferredTokenRef.current) return;
    openPasswordForm(deferredTokenRef.current);
    deferredTokenRef.current = null;
  }, [session]);

  if (!session) return null;
  return (
    <ConfirmSheet
      isOpen={unconfirmedToken !== null}
      title={t('auth.linkSignOutTitle')}
      message={t('auth.linkSignOutMessage', { name: session.account.user.name })}
      confirmLabel={t('auth.signOut')}
      onConfirm={() => {
        deferredTokenRef.current = unconfirmedToken;
        void signOut();
      }}
      onClose={() => {
        deferredTokenRef.current = null;
        setUnconfirmedToken(null);
      }}
    />
  );
}
