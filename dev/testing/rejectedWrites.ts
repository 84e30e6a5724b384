import AsyncStorage from '@react-native-async-storage/async-storage';
import { WRITE_FORMAT_VERSION, type Write } from '../../src/sync/writes';
import { WriteStorage } from '../../src/sync/writeStorage';
import { NOW } from './clock';
import { renderApp, server } from './renderApp';

/** Starts the app as the administrator, whose queue holds write as rejected. */
export async function renderAppWithRejectedWrite(write: Omit<Write, 'summary'>) {
  await new WriteStorage(AsyncStorage, server.accounts.admin.id).saveWrite({
    ...write,
    summary: '',
    formatVersion: WRITE_FORMAT_VERSION,
    id: crypto.randomUUID(),
    sequenceNumber: 1,
    createdAt: NOW,
    uploadedCount: 0,
    rejection: { code: 'invalid_input', fieldErrors: {} },
    sentAtMs: null,
  });
  await renderApp({ role: 'admin' });
}
