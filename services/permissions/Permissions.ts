export type PermissionName = 'camera' | 'microphone' | 'notifications';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  /**
   * On Android, the camera and microphone are `undetermined` after a refusal that allows
   * another prompt, and notifications are `denied` before the first prompt.
   */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt when the platform still allows it. */
  request(name: PermissionName): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}
