import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { nativeFiles } from './files';

// jest-expo replaces the native file system with one in memory.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PHOTO_PATH = 'queue/photo.jpg';

async function storePhoto() {
  const fileType = { name: 'photo.jpg', mimeType: 'image/jpeg' };
  const { uri } = await nativeFiles.saveTemporaryFile(fileType, new Uint8Array([1, 2, 3]));
  await nativeFiles.storeFile(uri, PHOTO_PATH);
  return new File(nativeFiles.getStoredFileUri(PHOTO_PATH));
}

afterEach(() => nativeFiles.deleteStoredFile(PHOTO_PATH));

test('stores a copy of a temporary file in a new directory', async () => {
  const file = await storePhoto();

  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
});

test('deletes a stored file', async () => {
  const file = await storePhoto();

  await nativeFiles.deleteStoredFile(PHOTO_PATH);

  expect(file.exists).toBe(false);
});

test('replaces a temporary file of the same name', async () => {
  const fileType = { name: 'hours.csv', mimeType: 'text/csv' };
  await nativeFiles.saveTemporaryFile(fileType, new Uint8Array([1, 2]));

  const { uri } = await nativeFiles.saveTemporaryFile(fileType, new Uint8Array([3]));

  expect([...(await new File(uri).bytes())]).toEqual([3]);
});

test('uploads a file as the part that React Native reads from disk', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');

  await nativeFiles.createFormData({ uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' });

  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('returns null when the document picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await nativeFiles.pickDocument()).toBeNull();
});

test('gives a document of unknown type a generic MIME type', async () => {
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///a.kml', name: 'a.kml' }] });

  expect(await nativeFiles.pickDocument()).toMatchObject({ mimeType: 'application/octet-stream' });
});
