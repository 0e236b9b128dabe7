import { createRef } from 'react';
import { createStore } from 'zustand/vanilla';

import type { PlayerHandle } from 'services/player/Player';

export const SKIP_SEC = 5;

interface PlaybackState {
  isLoaded: boolean;
  isPlaying: boolean;
  positionSec: number;
}

/** The position lives outside React, so a progress event renders only the components that it changes. */
export function createPlayback(durationSec: number, startSec?: number) {
  const playerRef = createRef<PlayerHandle>();
  const store = createStore<PlaybackState>(() => ({
    isLoaded: false,
    isPlaying: startSec !== undefined,
    positionSec: startSec ?? 0,
  }));

  function seekTo(targetSec: number): void {
    const positionSec = Math.min(durationSec, Math.max(0, targetSec));
    store.setState({ positionSec });
    if (store.getState().isLoaded) {
      playerRef.current?.seekTo(positionSec);
    }
  }

  function playFrom(positionSec: number): void {
    seekTo(positionSec);
    store.setState({ isPlaying: true });
  }

  return {
    durationSec,
    playerRef,
    store,
    seekTo,
    playFrom,
    seekBy: (offsetSec: number) =>
      seekTo(store.getState().positionSec + offsetSec),
    pausePlayback: () => store.setState({ isPlaying: false }),
    togglePlayback() {
      const { isPlaying, positionSec } = store.getState();
      if (!isPlaying && positionSec >= durationSec) {
        seekTo(0);
      }
      store.setState({ isPlaying: !isPlaying });
    },
    handleLoad() {
      playerRef.current?.seekTo(store.getState().positionSec);
      store.setState({ isLoaded: true });
    },
    handleProgress: (positionSec: number) => store.setState({ positionSec }),
    handleEnd: () =>
      store.setState({ isPlaying: false, positionSec: durationSec }),
  };
}

export type Playback = ReturnType<typeof createPlayback>;
