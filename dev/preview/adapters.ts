import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '../../src/adapters';
import type { Connectivity } from '../../src/adapters/connectivity';
import type { Sharing } from '../../src/adapters/sharing';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { FakeLinks } from '../fakes/links';
import { previewCamera } from './camera';
import { previewFiles } from './files';
import { previewLocation } from './location';
import { previewPhotos } from './photos';
import { PreviewMapView } from './PreviewMapView';
import { PreviewPdfView } from './PreviewPdfView';
import { previewPush } from './push';

const previewConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportStatus = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, { signal: controller.signal });
    window.addEventListener('offline', reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};

const previewSharing: Sharing = {
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  shareText: (text) => navigator.clipboard.writeText(text),
};

export const previewAdapters: Adapters = {
  // End-to-end tests store the address of their own server.
  apiConnection: {
    baseUrl: localStorage.getItem('api-url') ?? process.env.EXPO_PUBLIC_API_URL ?? '',
  },
  camera: previewCamera,
  connectivity: previewConnectivity,
  files: previewFiles,
  // The preview's /password?token=… stands in for dewline://password?token=….
  links: new FakeLinks(window.location.href),
  location: previewLocation,
  photos: previewPhotos,
  push: previewPush,
  secureStorage: AsyncStorage,
  sharing: previewSharing,
  openSystemSettings: async () => window.alert('On a phone, this opens Settings.'),
  DatePicker: FakeDatePicker,
  MapView: PreviewMapView,
  PdfView: PreviewPdfView,
};
