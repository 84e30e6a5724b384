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
  const confirmedTokenRef = useRef<string | null>(null);

  const handleUrl = useEffectEvent((url: string) => {
    const token = parsePasswordLink(url);
    if (!token) return;
    if (session) setUnconfirmedToken(token);
    else openPasswordForm(token);
  });
  useEffect(() => links.subscribe((url) => handleUrl(url)), [links]);

  // The form's route exists only once the sign-out has rendered.
  useEffect(() => {
    if (!session && confirmedTokenRef.current) openPasswordForm(confirmedTokenRef.current);
    confirmedTokenRef.current = null;
  }, [session]);

  if (!session) return null;
  return (
    <ConfirmSheet
      isOpen={unconfirmedToken !== null}
      title={t('auth.linkSignOutTitle')}
      message={t('auth.linkSignOutMessage', { name: session.account.user.name })}
      confirmLabel={t('auth.signOut')}
      onConfirm={() => {
        confirmedTokenRef.current = unconfirmedToken;
        void signOut();
      }}
      onClose={() => setUnconfirmedToken(null)}
    />
  );
}
