export type HapticKind = 'tick' | 'success' | 'warning';

export interface Device {
  platform: 'ios' | 'android';
  getAppVersion(): string;
  /** Returns the current IANA time zone. */
  getTimeZone(): string;
  triggerHaptic(kind: HapticKind): void;
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): void;
  /** Calls `listener` when the app enters the foreground (true) or the background (false). */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}
