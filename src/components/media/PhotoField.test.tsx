import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { getSentIssue, openIssueForm, sendReport, takePhoto } from '../../../dev/testing/issues';
import {
  adapters,
  advanceTime,
  openScreen,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';

function listStoredFiles() {
  return [...adapters.files.contentsByUri.keys()].filter((uri) => uri.includes('queued-media'));
}

function listPhotoTiles() {
  return screen.queryAllByRole('button', { name: /^View photo/ });
}

test('uploads queued photos after the cache is cleared and the documents directory has moved', async () => {
  await openIssueForm();
  await setOnline(false);
  await takePhoto();
  await takePhoto();
  await sendReport();

  adapters.files.clearCacheDirectory();
  adapters.files.moveDocumentsDirectory('file:///moved-documents/');
  await restartApp();
  await setOnline(true);
  await advanceTime(500);

  expect(server.media.keys).toHaveLength(2);
  expect(getSentIssue().photoKeys).toEqual(server.media.keys);
});

test('limits a gallery selection to five photos in all', async () => {
  adapters.photos.selectedCount = 9;
  await openIssueForm();
  await takePhoto();

  await pressButton('Add photo');
  await pressButton('Open gallery');

  expect(listPhotoTiles()).toHaveLength(5);
});

test('offers no sixth photo', async () => {
  adapters.photos.selectedCount = 5;
  await openIssueForm();

  await pressButton('Gallery');

  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('explains a camera prompt that the user declines', async () => {
  Object.assign(adapters.camera, { permission: 'undetermined', promptAnswer: 'denied' });
  await openIssueForm();

  await pressButton('Add photo');

  expect(screen.getByText('Camera access is off')).toBeVisible();
});

test('takes photos from the gallery when the camera is denied', async () => {
  adapters.camera.permission = 'denied';
  await openIssueForm();

  await pressButton('Gallery');
  await pressButton('Gallery');

  expect(listPhotoTiles()).toHaveLength(2);
});

test('offers the gallery when the camera does not start', async () => {
  adapters.camera.canStart = false;
  await openIssueForm();
  await pressButton('Add photo');

  await pressButton('Use the gallery');

  expect(listPhotoTiles()).toHaveLength(1);
});

test('keeps the readable photos of a selection with an unreadable one', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(adapters.photos, 'resizeImage').mockRejectedValueOnce(new Error('decoding failed'));
  adapters.photos.selectedCount = 3;
  await openIssueForm();

  await pressButton('Gallery');

  expect(listPhotoTiles()).toHaveLength(2);
});

test('restores the photos of a draft after a restart', async () => {
  await openIssueForm();
  await takePhoto();

  await restartApp();
  await openScreen('IssueForm');

  expect(listPhotoTiles()).toHaveLength(1);
});

test('deletes the file of a removed photo', async () => {
  await openIssueForm();
  await takePhoto();
  await takePhoto();

  await pressButton('Remove photo 1');

  expect(listStoredFiles()).toHaveLength(1);
});

test('deletes the files of a discarded report', async () => {
  await openIssueForm();
  await takePhoto();

  await pressButton('Back');
  await pressButton('Discard');

  expect(listStoredFiles()).toEqual([]);
});

test('sends a rejected report again with a replacement photo', async () => {
  server.failures['POST /media'] = { status: 422, code: 'invalid_image' };
  await openIssueForm();
  await takePhoto();
  await sendReport();
  delete server.failures['POST /media'];

  await pressButton('Edit');
  await pressButton('Remove photo 1');
  await takePhoto();
  await pressButton('Save');

  expect(server.media.keys).toEqual([getSentIssue().photoKeys[0]]);
});
