import type { ComponentType, Ref } from 'react';

import type { PermissionSource } from './permissions';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary file. Call it only after onReady. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera extends PermissionSource {
  /** Fills its parent with the back camera's picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
