import { openSettings } from 'expo-linking';

import type { Adapters } from '..';
import { getApiConnection } from './apiConnection';
import { nativeCamera } from './camera';
import { createNativeConnectivity } from './connectivity';
import { nativeFiles } from './files';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMapView } from './NativeMapView';
import { NativePdfView } from './NativePdfView';
import { nativePhotos } from './photos';
import { nativePush } from './push';
import { nativeSecureStorage } from './secureStorage';
import { nativeSharing } from './sharing';

export function createNativeAdapters(): Adapters {
  const apiConnection = getApiConnection();
  return {
    apiConnection,
    camera: nativeCamera,
    connectivity: createNativeConnectivity(apiConnection.baseUrl),
    files: nativeFiles,
    links: nativeLinks,
    location: nativeLocation,
    photos: nativePhotos,
    push: nativePush,
    secureStorage: nativeSecureStorage,
    sharing: nativeSharing,
    openSystemSettings: openSettings,
    DatePicker: NativeDatePicker,
    MapView: NativeMapView,
    PdfView: NativePdfView,
  };
}
