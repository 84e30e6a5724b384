import { act, screen } from '@testing-library/react-native';

import { ONE_TIME_TOKEN } from '../../../dev/fakes/server/accounts';
import { signOut } from '../../../dev/testing/accounts';
import { fillField, pressButton } from '../../../dev/testing/interactions';
import { adapters, renderApp, server } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const PASSWORD_LINK = `dewline://password?token=${ONE_TIME_TOKEN}`;

async function submitPassword(password = 'first-light-27') {
  await fillField('New password', password);
  await pressButton('Save and sign in');
}

async function enterInvitationToken(typedToken) {
  await renderApp();
  await pressButton('Enter your invitation code');
  await fillField('Code', typedToken);
}

async function requestReset(email) {
  await renderApp();
  await fillField('Email', email);
  await pressButton('Forgot your password?');
  await pressButton('Email me a code');
}

beforeEach(() => {
  server.accounts.oneTimeTokenUser = server.accounts.crew;
});

describe('typed token', () => {
  test('accepts a token in lower case with separators', async () => {
    await enterInvitationToken('k7qm-2xwd 4rta');

    await submitPassword();

    expect(navigationRef.getCurrentRoute()?.name).toBe('Today');
  });

  test('reports an unknown token', async () => {
    await enterInvitationToken('AAAA-BBBB-CCCC');

    await submitPassword();

    expect(screen.getByText('That code is wrong, already used or expired.')).toBeVisible();
  });

  test('returns to sign-in when the connection drops after the password is saved', async () => {
    server.failures['GET /course'] = 'network';
    await enterInvitationToken(ONE_TIME_TOKEN);

    await submitPassword();

    expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
  });

  test('marks an incomplete token', async () => {
    await enterInvitationToken('K7QM-2XWD');

    await submitPassword();

    expect(screen.getByText('The code has 12 letters and numbers.')).toBeVisible();
  });

  test('marks a password under 8 characters', async () => {
    await enterInvitationToken(ONE_TIME_TOKEN);

    await submitPassword('1234567');

    expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
  });
});

describe('reset', () => {
  test('signs in with the mailed token', async () => {
    await requestReset('manager@example.com');

    await fillField('Code', ONE_TIME_TOKEN);
    await submitPassword();

    expect(navigationRef.getCurrentRoute()?.name).toBe('Dashboard');
  });

  test('does not say whether the email has an account', async () => {
    await requestReset('nobody@example.com');

    expect(screen.getByText(/^If nobody@example.com has an account/)).toBeVisible();
  });

  test('fills the open form from the mailed link', async () => {
    await requestReset('crew@example.com');

    await act(async () => adapters.links.openUrl(PASSWORD_LINK));

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('K7QM-2XWD-4RTA');
  });
});

describe('link on a cold start', () => {
  beforeEach(() => {
    adapters.links.launchUrl = PASSWORD_LINK;
  });

  test('needs only the new password', async () => {
    await renderApp();

    await submitPassword();

    expect(navigationRef.getCurrentRoute()?.name).toBe('Today');
  });

  test('does not open again after a sign-out', async () => {
    await renderApp();
    await submitPassword();

    await signOut();

    expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
  });

  test('opens once the signed-in user agrees to sign out', async () => {
    await renderApp({ role: 'manager' });

    await pressButton('Sign out');

    expect(await screen.findByLabelText('Code')).toHaveDisplayValue('K7QM-2XWD-4RTA');
  });

  test('opens when the stored session has expired', async () => {
    server.failures['GET /me'] = { status: 401, code: 'unauthenticated' };

    await renderApp({ role: 'crew' });

    expect(await screen.findByLabelText('Code')).toHaveDisplayValue('K7QM-2XWD-4RTA');
  });

  test('keeps the session of a user who declines to sign out', async () => {
    await renderApp({ role: 'manager' });

    await pressButton('Cancel');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Dashboard');
  });

  test('ignores a link without a token', async () => {
    adapters.links.launchUrl = 'dewline://password?token=';

    await renderApp();

    expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
  });
});
