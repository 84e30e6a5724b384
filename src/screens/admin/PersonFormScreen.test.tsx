import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {
  adapters,
  advanceTime,
  openScreen,
  renderApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';
import { MS_PER_MINUTE } from '../../utils/dates';

const TOAST_DURATION_MS = 6000;

describe('inviting', () => {
  beforeEach(async () => {
    await renderApp({ role: 'admin' });
    await openScreen('People');
    await pressButton('Invite someone');
    await fillField('Full name', ' Ana Ruiz ');
    await fillField('Email', 'Ana@Example.com ');
  });

  test('creates a crew member with a normalised name and email', async () => {
    await pressButton('Send invitation');

    expect(server.accounts.records.at(-1)).toMatchObject({
      name: 'Ana Ruiz',
      email: 'ana@example.com',
      role: 'crew',
    });
  });

  test('shows the invitation token', async () => {
    await pressButton('Send invitation');

    expect(await screen.findByText('K7QM-2XWD-4RTA')).toBeVisible();
  });

  test("shares the invitation in the invited person's language", async () => {
    await pressControl('radio', 'Español');
    await pressButton('Send invitation');

    await pressButton('Share');

    expect(adapters.sharing.sharedTexts[0]).toMatch(/^Únete a Heron Creek.*K7QM-2XWD-4RTA/);
  });

  test('lists the invited person afterwards', async () => {
    await pressButton('Send invitation');

    await pressButton('Done');

    expect(await screen.findByText('ana@example.com')).toBeVisible();
  });

  test('queues the invitation while offline', async () => {
    await setOnline(false);

    await pressButton('Send invitation');

    expect(await screen.findByText('pending sync')).toBeVisible();
  });

  test('invites once when retried after a lost response', async () => {
    server.failures['POST /users'] = 'lostResponse';
    await pressButton('Send invitation');
    delete server.failures['POST /users'];

    await pressButton('Send invitation');

    expect(server.accounts.records.filter(({ name }) => name === 'Ana Ruiz')).toHaveLength(1);
  });

  test('keeps the error of a taken email beside its field', async () => {
    server.failures['POST /users'] = { status: 409, code: 'email_taken' };

    await pressButton('Send invitation');
    await advanceTime(TOAST_DURATION_MS);

    expect(screen.getByText('That email already has an account.')).toBeVisible();
  });

  test('rejects a shift that ends before it starts', async () => {
    await pickDateOrTime('Ends', '05:00');

    await pressButton('Send invitation');

    expect(screen.getByText('Choose a time after the start.')).toBeVisible();
  });

  test('requires a certificate number with an expiry date', async () => {
    await pickDateOrTime('Expiry date', '2028-01-31');

    await pressButton('Send invitation');

    expect(screen.getByText('This is required.')).toBeVisible();
  });
});

describe('editing', () => {
  beforeEach(async () => {
    await renderApp({ role: 'admin' });
    await openScreen('PersonForm', { userId: server.accounts.crew.id });
  });

  test('sends only the changed role', async () => {
    await chooseOption('Role', 'Manager');

    await pressButton('Save');

    expect(server.listRequests('PATCH /users/{id}')[0].body).toEqual({ role: 'manager' });
  });

  test('saves the working days', async () => {
    await pressControl('checkbox', 'Sun');

    await pressButton('Save');

    expect(server.accounts.crew.workingDays).toEqual([1, 2, 3, 4, 5, 6]);
  });
});

test.each(['PersonForm', 'Profile'])(
  '%s keeps a field that someone else changed while it was open',
  async (screenName) => {
    const { admin } = server.accounts;
    await renderApp({ role: 'admin' });
    await openScreen(screenName, { userId: admin.id });
    await fillField('Full name', 'Alex Reed');
    admin.sprayCertNo = 'C3-881204';
    await setOnline(false);
    await advanceTime(MS_PER_MINUTE);
    await setOnline(true);
    await advanceTime(1000);

    await pressButton('Save');

    expect(admin).toMatchObject({ name: 'Alex Reed', sprayCertNo: 'C3-881204' });
  },
);
