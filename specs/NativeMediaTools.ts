import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

/** Every path is absolute, without a `file://` prefix. */
export interface Spec extends TurboModule {
  /** Copies the audio track into an MPEG-4 file without re-encoding. Replaces an existing `audioPath`. */
  extractAudio(videoPath: string, audioPath: string): Promise<void>;
  /** Rejects when the file is missing, is not finalised or has no audio track. */
  readDurationSec(path: string): Promise<number>;

  /**
   * Enables `onAudioInterruption`. On Android it takes the audio focus, which pauses other apps'
   * playback. On iOS it holds a background task, so a backgrounded recording is finalised.
   */
  startInterruptionMonitor(): void;
  stopInterruptionMonitor(): void;
  /** A call, an alarm or another app took the audio session (iOS) or the audio focus (Android). */
  readonly onAudioInterruption: CodegenTypes.EventEmitter<void>;
}

export const NativeMediaTools =
  TurboModuleRegistry.getEnforcing<Spec>('NativeMediaTools');
