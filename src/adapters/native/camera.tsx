import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../camera';
import { createPermissionSource } from './permissions';

function NativeViewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      // The app is locked to portrait, which would otherwise turn a landscape photo on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: Camera = {
  ...createPermissionSource(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  Viewfinder: NativeViewfinder,
};
