import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import { nativeCamera } from './camera';

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { requestCameraPermissionsAsync: async () => ({ status: 'denied' }) },
    CameraView({ ref }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: 'file:///cache/photo.jpg' }),
      }));
      return null;
    },
  };
});

test('returns the answer to the permission prompt', async () => {
  expect(await nativeCamera.requestPermission()).toBe('denied');
});

test('returns the URI of a photo', async () => {
  const ref = createRef();
  await render(<nativeCamera.Viewfinder ref={ref} />);

  expect(await ref.current.takePhoto()).toBe('file:///cache/photo.jpg');
});
