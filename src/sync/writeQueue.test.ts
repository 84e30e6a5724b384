import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAdapters } from '../../dev/fakes/adapters';
import { createInMemoryServer } from '../../dev/fakes/server';
import { ApiClient } from '../services/apiClient';
import { buildMachineCreation, buildMachineUpdate } from '../services/machines';
import { saveRecordEdit } from './recordEdits';
import { WriteQueue } from './writeQueue';
import { isUnsent } from './writes';
import { createWriteSender } from './writeSender';
import { WriteStorage } from './writeStorage';

const MACHINE_ID = '00000000-0000-4000-8000-000000000001';
const CREATION = buildMachineCreation(MACHINE_ID, { name: 'Triplex 1' });
const RENAMING = buildMachineUpdate({ id: MACHINE_ID, name: 'Triplex 1' }, { name: 'Triplex 2' });
const REJECTION = { status: 422, code: 'invalid_input' };
const ONE_HOUR_MS = 3_600_000;

let server;
let queue;

async function startQueue(user = server.accounts.admin) {
  const adapters = createFakeAdapters(server);
  const sessionToken = server.accounts.createSession(user);
  queue?.stopQueue();
  queue = new WriteQueue({
    storage: new WriteStorage(AsyncStorage, user.id),
    sender: createWriteSender(
      new ApiClient(adapters.apiConnection, { sessionToken }),
      adapters.files,
    ),
    createId: () => crypto.randomUUID(),
    onWriteSent: () => {},
  });
  await queue.startQueue();
  await jest.advanceTimersByTimeAsync(1);
}

async function enqueueWrites(...writes) {
  for (const write of writes) await queue.enqueueWrite(write);
  await jest.advanceTimersByTimeAsync(1);
}

/** Enqueues writes while the creation route fails, and then lets the route work again. */
async function enqueueDuringFailure(failure, ...writes) {
  server.failures['POST /machines'] = failure;
  await enqueueWrites(...writes);
  delete server.failures['POST /machines'];
}

function listStoredNames() {
  return server.machines.records.map(({ name }) => name);
}

beforeEach(async () => {
  server = createInMemoryServer();
  await startQueue();
});

test('sends a write as soon as it is saved', async () => {
  await enqueueWrites(CREATION);

  expect(listStoredNames()).toEqual(['Triplex 1']);
});

test.each([
  'network',
  'timeout',
  'lostResponse',
  'captivePortal',
  { status: 408, code: 'timeout' },
  { status: 429, code: 'rate_limited' },
  { status: 503, code: 'unavailable' },
])('stores a write once after the failure %j', async (failure) => {
  await enqueueDuringFailure(failure, CREATION);

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect([listStoredNames(), queue.getWrites().filter(isUnsent)]).toEqual([['Triplex 1'], []]);
});

test('sends a saved write after a restart', async () => {
  await enqueueDuringFailure('network', CREATION);

  await startQueue();

  expect(listStoredNames()).toEqual(['Triplex 1']);
});

test("does not send another user's write", async () => {
  await enqueueDuringFailure('network', CREATION);

  await startQueue(server.accounts.manager);

  expect(listStoredNames()).toEqual([]);
});

test('sends the writes of one record in order', async () => {
  await enqueueDuringFailure('network', CREATION, RENAMING);

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(listStoredNames()).toEqual(['Triplex 2']);
});

test('sends the write of another record past one that is stalled', async () => {
  const roller = server.machines.addMachine({ name: 'Roller' });

  await enqueueDuringFailure('pending', CREATION, buildMachineUpdate(roller, { name: 'Roller 1' }));

  expect(listStoredNames()).toEqual(['Roller 1']);
});

test('keeps a rejected write across a restart', async () => {
  await enqueueDuringFailure(REJECTION, CREATION);

  await startQueue();

  expect(queue.getWrites()).toMatchObject([{ rejection: { code: 'invalid_input' } }]);
});

test('resends a rejected creation with the edit merged in', async () => {
  await enqueueDuringFailure(REJECTION, CREATION);

  await saveRecordEdit(queue, RENAMING);
  await jest.advanceTimersByTimeAsync(1);

  expect(listStoredNames()).toEqual(['Triplex 2']);
});

test('resends a rejected creation with the correction that was queued behind it', async () => {
  await enqueueDuringFailure(REJECTION, CREATION, RENAMING);

  await saveRecordEdit(queue, { ...RENAMING, body: {} });
  await jest.advanceTimersByTimeAsync(1);

  expect(server.listRequests('POST /machines')).toMatchObject([{ body: { name: 'Triplex 2' } }]);
});

test('does not let an edit queued behind a rejected write overwrite its correction', async () => {
  await enqueueDuringFailure(REJECTION, CREATION, RENAMING);

  await saveRecordEdit(queue, { ...RENAMING, body: { name: 'Triplex 3' } });
  await jest.advanceTimersByTimeAsync(1);

  expect(listStoredNames()).toEqual(['Triplex 3']);
});

test('discards the later edits along with a rejected creation', async () => {
  await enqueueDuringFailure(REJECTION, CREATION, RENAMING);

  await queue.discardRejectedWrite(queue.getWrites()[0].id);

  expect(queue.getWrites()).toEqual([]);
});

test('fails the save when storage is full', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await expect(queue.enqueueWrite(CREATION)).rejects.toThrow('disk is full');
});
