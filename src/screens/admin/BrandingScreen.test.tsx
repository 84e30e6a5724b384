import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';

async function openBranding() {
  await renderApp({ role: 'admin' });
  await openScreen('Branding');
}

function listSentChanges() {
  return server.listRequests('PATCH /course').map(({ body }) => body);
}

test('saves a preset colour without touching the logo', async () => {
  server.course.record.logoUrl = '/media/logo-key';
  await openBranding();

  await pressControl('radio', 'Navy');
  await pressButton('Save');

  expect(listSentChanges()).toEqual([{ brandColor: '#16294A' }]);
});

test('accepts a typed colour without the number sign', async () => {
  await openBranding();

  await fillField('Your club’s exact colour', ' 7a1f5c');
  await pressButton('Save');

  expect(listSentChanges()).toEqual([{ brandColor: '#7A1F5C' }]);
});

test('rejects text that is not a colour code', async () => {
  await openBranding();

  await fillField('Your club’s exact colour', 'green');
  await pressButton('Save');

  expect(screen.getByText('Enter a six-character colour code, like #0F6B4A.')).toBeVisible();
});

test.each([
  ['Navy', '#FFFFFF'],
  ['Gold', '#000000'],
])('previews the header text on %s in %s', async (presetName, expectedColor) => {
  await openBranding();

  await pressControl('radio', presetName);

  expect(screen.getByText('Hours')).toHaveStyle({ color: expectedColor });
});

test('uploads a chosen logo', async () => {
  await openBranding();

  await pressButton('Choose logo');
  await pressButton('Save');

  expect(server.media.keys).toEqual([listSentChanges()[0].logoKey]);
});

test('removes the logo', async () => {
  server.course.record.logoUrl = '/media/logo-key';
  await openBranding();

  await pressButton('Remove logo');
  await pressButton('Save');

  expect(listSentChanges()).toEqual([{ logoKey: null }]);
});

test('shows a logo that was saved offline', async () => {
  await openBranding();
  await setOnline(false);
  await pressButton('Choose logo');
  await pressButton('Save');

  await openScreen('Branding');

  expect(screen.getByRole('button', { name: 'Replace logo' })).toBeVisible();
});

test('uploads only the replacement of a rejected logo', async () => {
  server.failures['POST /media'] = { status: 422, code: 'invalid_image' };
  await openBranding();
  await pressButton('Choose logo');
  await pressButton('Save');
  delete server.failures['POST /media'];
  await openScreen('Branding');

  await pressButton('Replace logo');
  await pressButton('Save');

  expect(server.media.keys).toEqual([listSentChanges()[0].logoKey]);
});
