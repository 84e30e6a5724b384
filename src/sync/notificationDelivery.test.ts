import { createFakeAdapters } from '../../dev/fakes/adapters';
import { createInMemoryServer } from '../../dev/fakes/server';
import { pollNotifications } from './notificationDelivery';
import { deleteSession, saveSession } from './storedSession';

let server;
let adapters;

function listShownTitles() {
  return adapters.push.systemNotifications.map(({ title }) => title);
}

beforeEach(async () => {
  server = createInMemoryServer();
  adapters = createFakeAdapters(server);
  const user = server.accounts.crew;
  await saveSession(adapters.secureStorage, {
    sessionToken: server.accounts.createSession(user),
    account: { user, course: server.course.record },
  });
  server.notifications.addNotification(user);
});

test('shows an unread notification', async () => {
  await pollNotifications(adapters);

  expect(listShownTitles()).toEqual(['Your plan is ready']);
});

test('shows a notification once across concurrent polls', async () => {
  await Promise.all([pollNotifications(adapters), pollNotifications(adapters)]);

  expect(listShownTitles()).toHaveLength(1);
});

test('uses a language that the user chose after signing in', async () => {
  server.accounts.crew.language = 'es';

  await pollNotifications(adapters);

  expect(listShownTitles()).toEqual(['Tu plan está listo']);
});

test('shows at most five notifications of a backlog', async () => {
  Array.from({ length: 8 }, () => server.notifications.addNotification(server.accounts.crew));

  await pollNotifications(adapters);

  expect(listShownTitles()).toHaveLength(5);
});

test('skips a notification that is over 24 hours old', async () => {
  server.notifications.records[0].createdAt = '2027-06-14T10:41:00.000Z';

  await pollNotifications(adapters);

  expect(listShownTitles()).toEqual([]);
});

test('makes no request while nobody is signed in', async () => {
  await deleteSession(adapters.secureStorage);

  await pollNotifications(adapters);

  expect(server.requests).toEqual([]);
});

test('shows nothing when the user signs out during the request', async () => {
  const listNotifications = server.handlers['GET /notifications'];
  server.handlers['GET /notifications'] = (request) => {
    void deleteSession(adapters.secureStorage);
    return listNotifications(request);
  };

  await pollNotifications(adapters);

  expect(listShownTitles()).toEqual([]);
});
