import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';

async function openCourseForm() {
  await renderApp({ role: 'admin' });
  await openScreen('CourseForm');
}

test('sends only the changed settings', async () => {
  await openCourseForm();
  await fillField('Course name', ' Club de Campo ');
  await chooseOption('Timezone', 'Madrid, Europe');
  await pressControl('radio', 'Warm season');
  await pressControl('radio', 'Sun');

  await pressButton('Save');

  expect(server.listRequests('PATCH /course')[0].body).toEqual({
    name: 'Club de Campo',
    timezone: 'Europe/Madrid',
    grassType: 'warm',
    firstDayOfWeek: 7,
  });
});

test('rejects a blank name', async () => {
  await openCourseForm();
  await fillField('Course name', ' ');

  await pressButton('Save');

  expect(screen.getByText('This is required.')).toBeVisible();
});

test('rejects a timezone that the phone does not know', async () => {
  server.handlers['GET /timezones'] = () => ({ items: ['Atlantic/Atlantis'], nextCursor: null });
  await openCourseForm();
  await chooseOption('Timezone', 'Atlantis, Atlantic');

  await pressButton('Save');

  expect(screen.getByText(/Choose a nearby city/)).toBeVisible();
});

test('applies US units before the change has synced', async () => {
  server.areas.addArea({ sizeM2: 464.5152 });
  await openCourseForm();
  await setOnline(false);
  await pressControl('radio', 'US');
  await pressButton('Save');

  await openScreen('Areas');

  expect(await screen.findByText('Green · 5,000 ft²')).toBeVisible();
});
