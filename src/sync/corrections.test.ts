import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildIssueCreation, buildIssueUpdate } from '../services/issues';
import { buildMeasurementBatchCreation, buildMeasurementUpdate } from '../services/measurements';
import { ApiError } from '../utils/apiError';
import { listChangedFields, saveCorrection } from './corrections';
import { WriteQueue } from './writeQueue';
import { WriteStorage } from './writeStorage';

const FIRST_ITEM = { id: 'first', type: 'moisturePercent', value: 18 };
const SECOND_ITEM = { id: 'second', type: 'moisturePercent', value: 91 };
const ISSUE = { id: 'issue', category: 'hazard', description: 'Hole', photoKeys: [] };

/** Rejects creation, saves correction, and returns the bodies of the edits that are then sent. */
async function listEditsSentAfterCorrection({ creation, edit, correction, fieldNames }) {
  const rejection = new ApiError(422, { code: 'invalid_input', message: '', fieldErrors: {} });
  const sendWrite = jest.fn().mockRejectedValueOnce(rejection);
  const queue = new WriteQueue({
    storage: new WriteStorage(AsyncStorage, 'user-1'),
    sender: { sendWrite },
    createId: () => crypto.randomUUID(),
    onWriteSent: () => {},
  });
  await queue.enqueueWrite(creation);
  await queue.enqueueWrite(edit);
  await jest.advanceTimersByTimeAsync(1);

  await saveCorrection(queue, queue.getWrites()[0], correction, () => fieldNames);
  await jest.advanceTimersByTimeAsync(1);

  const sentWrites = sendWrite.mock.calls.flat();
  return sentWrites.filter(({ route }) => route === edit.route).map(({ body }) => body);
}

test('an edit loses the fields that depend on a corrected field', async () => {
  const bodies = await listEditsSentAfterCorrection({
    creation: buildMeasurementBatchCreation('batch', [SECOND_ITEM], ''),
    edit: buildMeasurementUpdate('second', { type: 'firmness', areaId: 'area-2' }, ''),
    correction: buildMeasurementBatchCreation('batch', [{ ...SECOND_ITEM, value: 19 }], ''),
    fieldNames: ['value'],
  });

  expect(bodies).toEqual([{ areaId: 'area-2' }]);
});

test('an edit of a record that the correction removes is left for the server to reject', async () => {
  const bodies = await listEditsSentAfterCorrection({
    creation: buildMeasurementBatchCreation('batch', [FIRST_ITEM, SECOND_ITEM], ''),
    edit: buildMeasurementUpdate('second', { value: 21 }, ''),
    correction: buildMeasurementBatchCreation('batch', [FIRST_ITEM], ''),
    fieldNames: [],
  });

  expect(bodies).toEqual([{ value: 21 }]);
});

test('an edit whose every change is corrected is not sent', async () => {
  const bodies = await listEditsSentAfterCorrection({
    creation: buildIssueCreation(ISSUE.id, ISSUE),
    edit: buildIssueUpdate(ISSUE, { description: 'Deep hole', reason: null }),
    correction: buildIssueCreation(ISSUE.id, { ...ISSUE, description: 'Sinkhole' }),
    fieldNames: ['description'],
  });

  expect(bodies).toEqual([]);
});

test('lists the changed fields of the named record only', () => {
  const nextItems = [
    { ...FIRST_ITEM, type: 'firmness' },
    { ...SECOND_ITEM, value: 19 },
  ];

  expect(listChangedFields([FIRST_ITEM, SECOND_ITEM], nextItems, 'second')).toEqual(['value']);
});
