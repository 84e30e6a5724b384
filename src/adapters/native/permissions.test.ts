import { createPermissionSource } from './permissions';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REVOKED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

function createSource(storedResponse, promptResponse = REVOKED) {
  return createPermissionSource(
    async () => storedResponse,
    async () => promptResponse,
  );
}

test('an expired one-time grant can be requested again', async () => {
  expect(await createSource(REVOKED).getPermission()).toBe('undetermined');
});

test('a permission that only Settings can grant is denied', async () => {
  expect(await createSource(BLOCKED).getPermission()).toBe('denied');
});

test('a permission stays denied after the user refuses the prompt', async () => {
  const source = createSource(REVOKED);

  await source.requestPermission();

  expect(await source.getPermission()).toBe('denied');
});

test('a grant in Settings overrides a refusal', async () => {
  const source = createSource(GRANTED);

  await source.requestPermission();

  expect(await source.getPermission()).toBe('granted');
});
