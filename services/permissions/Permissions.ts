export type PermissionName = 'camera' | 'microphone' | 'notifications';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt when the platform still allows it. */
  request(name: PermissionName): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}
