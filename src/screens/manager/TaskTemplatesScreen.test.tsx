import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

async function openTemplates() {
  server.taskTemplates.addTemplate({ areaKind: 'green', maxRainMm: 20 });
  await renderApp({ role: 'manager' });
  await openScreen('TaskTemplates');
}

test('creates a template', async () => {
  await openTemplates();

  await pressButton('New template');
  await fillField('Name', 'Clear drains');
  await pressControl('radio', 'Shovel');
  await fillField('Usual interval', '14');
  await pressButton('Save');

  expect(server.taskTemplates.records[1]).toMatchObject({
    name: 'Clear drains',
    icon: 'shovel',
    intervalDays: 14,
  });
});

test('rejects the name of another template', async () => {
  await openTemplates();

  await pressButton('New template');
  await fillField('Name', 'mow GREENS');
  await pressButton('Save');

  expect(screen.getByText('Another template already has this name.')).toBeVisible();
});

test('sends only the edited field of a starter shown in Spanish and US units', async () => {
  server.accounts.manager.language = 'es';
  server.course.record.units = 'us';
  await openTemplates();

  await pressButton(/Cortar greens/);
  await fillField('Número de personas', '2');
  await pressButton('Guardar');

  expect(server.listRequests('PATCH /task-templates/{id}')[0].body).toEqual({ crewSize: 2 });
});

test('lists a deactivated template under "Not in use"', async () => {
  await openTemplates();

  await pressButton(/Mow greens/);
  await pressControl('checkbox', 'In use');
  await pressButton('Save');

  expect(screen.getByText('Not in use')).toBeVisible();
});
