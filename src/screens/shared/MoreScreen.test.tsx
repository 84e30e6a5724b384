import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';

async function openMore(role = 'crew') {
  await renderApp({ role });
  await openScreen('Tabs', { screen: 'More' });
}

async function saveCertificateNumber() {
  await pressButton('Your profile: Maria Garcia');
  await fillField('Certificate number', 'C-4471');
  await pressButton('Save');
}

async function submitPasswordChange() {
  await pressButton(/Change password/);
  await fillField('Current password', 'old-password');
  await fillField('New password', 'first-light-27');
  await pressButton('Save');
}

test.each([
  ['crew', []],
  ['manager', ['People', 'Reports', 'Task templates']],
  ['admin', ['Course settings', 'Reports', 'Task templates']],
])('offers a %s the management rows %j', async (role, expectedTitles) => {
  await openMore(role);

  const titles = screen.queryAllByText(/^(Course settings|People|Reports|Task templates)$/);

  expect(titles.map((title) => title.props.children)).toEqual(expectedTitles);
});

test('switches language while offline', async () => {
  await openMore();
  await setOnline(false);

  await pressButton(/Language/);
  await pressControl('radio', 'Español');

  expect(screen.getByText('Cambiar contraseña')).toBeVisible();
});

test("saves the user's certificate number", async () => {
  await openMore();

  await saveCertificateNumber();

  expect(server.listRequests('PATCH /me')[0].body).toEqual({ sprayCertNo: 'C-4471' });
});

test('changes the password', async () => {
  await openMore();

  await submitPasswordChange();

  expect(server.listRequests('POST /me/password')[0].body).toEqual({
    currentPassword: 'old-password',
    newPassword: 'first-light-27',
  });
});

test('reports an incorrect current password', async () => {
  server.failures['POST /me/password'] = { status: 422, code: 'incorrect_password' };
  await openMore();

  await submitPasswordChange();

  expect(screen.getAllByText('That isn’t your current password.')[0]).toBeVisible();
});

test('states each category of collected data', async () => {
  await openMore();

  await pressButton(/Your data/);

  expect(
    screen.getAllByText(/^(Location|Contact details|What you record|Identifiers)$/),
  ).toHaveLength(4);
});

test('warns of unsent entries before signing out', async () => {
  await openMore();
  await setOnline(false);
  await saveCertificateNumber();

  await pressButton('Sign out');

  expect(screen.getByText(/^1 entry hasn’t been sent/)).toBeOnTheScreen();
});
