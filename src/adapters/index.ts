import type { ComponentType } from 'react';

import type { ApiConnection } from '../services/apiClient';
import type { Camera } from './camera';
import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { FileStore } from './files';
import type { Links } from './links';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { PdfViewProps } from './pdfView';
import type { Photos } from './photos';
import type { Push } from './push';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';

/** The device capabilities that an entry point hands to the app. */
export interface Adapters {
  apiConnection: ApiConnection;
  camera: Camera;
  connectivity: Connectivity;
  files: FileStore;
  links: Links;
  location: LocationService;
  photos: Photos;
  push: Push;
  secureStorage: SecureStorage;
  sharing: Sharing;
  openSystemSettings: () => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}
