import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';

function listAreaNames() {
  return screen.getAllByText(/^(Green|Tee) \d+$/).map((text) => text.props.children);
}

async function deactivateArea(name: RegExp) {
  await pressButton(name);
  await pressButton('Deactivate');
  await pressButton('Yes, deactivate');
  await pressButton('Back');
}

beforeEach(async () => {
  server.areas.addArea({ name: 'Tee 7', kind: 'tee', holeNumber: 7, sizeM2: 100 });
  server.areas.addGroup([
    server.areas.addArea({ name: 'Green 17', holeNumber: 17, sizeM2: 400 }),
    server.areas.addArea({ name: 'Green 7', holeNumber: 7, sizeM2: 500 }),
  ]);
  await renderApp({ role: 'admin' });
  await openScreen('Areas');
  await screen.findByText('Hole 7');
});

test('lists areas by hole, then by kind', () => {
  expect(listAreaNames()).toEqual(['Green 7', 'Tee 7', 'Green 17']);
});

test('leaves groups out of the total size', () => {
  expect(screen.getByText('3 areas · 1,000 m²')).toBeVisible();
});

test('does not find hole 17 in a search for hole 7', async () => {
  await fillField('Search', 'hole 7');

  expect(listAreaNames()).toEqual(['Green 7', 'Tee 7']);
});

test('filters by kind', async () => {
  await pressControl('radio', 'Tees · 1');

  expect(listAreaNames()).toEqual(['Tee 7']);
});

test('lists the members of a group', async () => {
  await pressControl('tab', 'Groups');

  await pressButton(/All greens/);

  expect(listAreaNames()).toEqual(['Green 7', 'Green 17']);
});

test('lists a deactivated area under Inactive', async () => {
  await deactivateArea(/Tee 7/);

  await pressControl('tab', 'Deactivated');

  expect(listAreaNames()).toEqual(['Tee 7']);
});

test('recalculates a group when a member is deactivated offline', async () => {
  await setOnline(false);
  await deactivateArea(/Green 17/);

  await pressControl('tab', 'Groups');

  expect(screen.getByText('1 area · 500 m²')).toBeVisible();
});
