import type { ComponentType, Ref } from 'react';

import type { MediaKind } from 'domain/media';

export interface PlayerHandle {
  seekTo(positionSec: number): void;
}

export interface PlayerViewProps {
  ref: Ref<PlayerHandle>;
  /** A local file URI or an HTTPS URL. */
  uri: string;
  kind: MediaKind;
  isPlaying: boolean;
  /** The player accepts `seekTo` from this call on. */
  onLoad: () => void;
  /** Called about 10 times a second during playback. */
  onProgress: (positionSec: number) => void;
  onEnd: () => void;
  /** Headphones were disconnected or another app took the audio focus: the caller must pause. */
  onInterruption: () => void;
  onError: (error: Error) => void;
}

export interface Player {
  /** Fills its parent for video and renders nothing for audio. Unmounting releases the audio session. */
  PlayerView: ComponentType<PlayerViewProps>;
}
