import type { Adapters } from '../../src/adapters';
import { createFakeCamera } from './camera';
import { FakeConnectivity } from './connectivity';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeMapView } from './FakeMapView';
import { FakePdfView } from './FakePdfView';
import { FakeFileStore } from './files';
import { FakeLinks } from './links';
import { FakeLocation } from './location';
import { createFakePhotos } from './photos';
import { FakePush } from './push';
import { createFakeSecureStorage } from './secureStorage';
import type { InMemoryServer } from './server';
import { createHttpAdapter } from './server/httpAdapter';
import { FakeSharing } from './sharing';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** Returns the stand-ins of one phone. */
export function createFakeAdapters(server: InMemoryServer) {
  const connectivity = new FakeConnectivity();
  const files = new FakeFileStore();
  return {
    apiConnection: {
      baseUrl: 'https://api.dewline.test',
      httpAdapter: createHttpAdapter(server, connectivity),
    },
    camera: createFakeCamera(files),
    connectivity,
    files,
    links: new FakeLinks(),
    location: new FakeLocation(),
    photos: createFakePhotos(files),
    push: new FakePush(server),
    secureStorage: createFakeSecureStorage(),
    sharing: new FakeSharing(),
    openSystemSettings: async () => {},
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
    PdfView: FakePdfView,
  } satisfies Adapters;
}
