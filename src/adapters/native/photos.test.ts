import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativePhotos } from './photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function mockImage(saveAsync = async ({ format }) => ({ uri: `file:///cache/resized.${format}` })) {
  const image = { saveAsync, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => image,
    release: jest.fn(),
  });
  return image;
}

test('limits both edges to 2048 px', async () => {
  mockImage();

  await nativePhotos.resizeImage('file:///photo.heic', 'jpeg');

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photo.heic', {
    maxWidth: 2048,
    maxHeight: 2048,
  });
});

test('saves in the requested format', async () => {
  mockImage();

  expect(await nativePhotos.resizeImage('file:///logo.webp', 'png')).toBe(
    'file:///cache/resized.png',
  );
});

test('releases the bitmap when saving fails', async () => {
  const image = mockImage(() => Promise.reject(new Error('disk is full')));

  await expect(nativePhotos.resizeImage('file:///photo.jpg', 'jpeg')).rejects.toThrow(
    'disk is full',
  );

  expect(image.release).toHaveBeenCalled();
});

test('returns no images when the gallery is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.pickImages(5)).toEqual([]);
});

test('drops the images beyond maxCount', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await nativePhotos.pickImages(2)).toEqual(['a', 'b']);
});
