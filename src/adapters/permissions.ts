export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
