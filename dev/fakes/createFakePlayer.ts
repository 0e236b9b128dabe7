import { useEffect, useImperativeHandle } from 'react';

import type { Player, PlayerViewProps } from 'services/player/Player';

import { createPropsProbe } from './createPropsProbe';

/** A mounted player loads at once, and makes progress only through `playTo`. */
interface FakePlayer extends Player {
  /** Null while no player is mounted. */
  getProps(): PlayerViewProps | null;
  /** The argument of every `seekTo` call, oldest first. */
  seekPositions: number[];
  playTo(positionSec: number): void;
  playToEnd(): void;
  fail(error: Error): void;
}

export function createFakePlayer(): FakePlayer {
  const { useProbe, getProps, requireProps } =
    createPropsProbe<PlayerViewProps>('PlayerView');
  const seekPositions: number[] = [];

  function PlayerView(props: PlayerViewProps) {
    useProbe(props);
    useImperativeHandle(props.ref, () => ({
      seekTo(positionSec) {
        seekPositions.push(positionSec);
      },
    }));
    useEffect(() => {
      requireProps().onLoad();
    }, [props.uri]);
    return null;
  }

  return {
    PlayerView,
    getProps,
    seekPositions,
    playTo: positionSec => requireProps().onProgress(positionSec),
    playToEnd: () => requireProps().onEnd(),
    fail: error => requireProps().onError(error),
  };
}
