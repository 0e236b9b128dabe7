import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createPlayer } from './createPlayer';

jest.mock('react-native-video', () => 'Video');
jest.useFakeTimers();

const { PlayerView } = createPlayer();

function renderPlayer(overrides = {}) {
  const seek = jest.fn();
  const props = {
    ref: createRef(),
    uri: 'file:///documents/recordings/video.mov',
    kind: 'video',
    isPlaying: false,
    onLoad: jest.fn(),
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onInterruption: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<PlayerView {...props} />, { createNodeMock: () => ({ seek }) });
  return { props, seek, video: screen.root.props };
}

it('opens the URI', () => {
  const { video } = renderPlayer({ uri: 'https://bucket.test/audio' });

  expect(video.source).toEqual({ uri: 'https://bucket.test/audio' });
});

it('plays from the speaker with the silent switch on', () => {
  const { video } = renderPlayer();

  expect(video).toMatchObject({
    ignoreSilentSwitch: 'ignore',
    audioOutput: 'speaker',
  });
});

it.each([
  [false, true],
  [true, false],
])('sets paused to %s when isPlaying is %s', (expectedPaused, isPlaying) => {
  const { video } = renderPlayer({ isPlaying });

  expect(video.paused).toBe(expectedPaused);
});

it('fills its parent for video', () => {
  renderPlayer({ kind: 'video' });

  expect(screen.root).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
});

it('takes no space for audio', () => {
  renderPlayer({ kind: 'audio' });

  expect(screen.root).toHaveStyle({ width: 0, height: 0 });
});

it('seeks in seconds', () => {
  const { props, seek } = renderPlayer();

  props.ref.current.seekTo(78.4);

  expect(seek).toHaveBeenCalledWith(78.4);
});

it('requests progress every 100 ms', () => {
  expect(renderPlayer().video.progressUpdateInterval).toBe(100);
});

it('reports the position in seconds', () => {
  const { props, video } = renderPlayer();

  video.onProgress({
    currentTime: 1.2,
    playableDuration: 30,
    seekableDuration: 94,
  });

  expect(props.onProgress).toHaveBeenCalledWith(1.2);
});

it.each(['onLoad', 'onEnd'])('forwards %s without its payload', eventName => {
  const { props, video } = renderPlayer();

  video[eventName]({ target: 1 });

  expect(props[eventName]).toHaveBeenCalledWith();
});

it('reports disconnected headphones as an interruption', () => {
  const { props, video } = renderPlayer();

  video.onAudioBecomingNoisy();

  expect(props.onInterruption).toHaveBeenCalledTimes(1);
});

it.each([
  [1, false],
  [0, true],
])(
  'reports %i interruptions when hasAudioFocus becomes %s',
  (expectedCount, hasAudioFocus) => {
    const { props, video } = renderPlayer();

    video.onAudioFocusChanged({ hasAudioFocus });

    expect(props.onInterruption).toHaveBeenCalledTimes(expectedCount);
  },
);

describe('a native pause', () => {
  const PAUSE_EVENT = { isPlaying: false, isSeeking: false };

  afterEach(() => jest.restoreAllMocks());

  it('is an interruption during playback on iOS', () => {
    const { props, video } = renderPlayer({ isPlaying: true });

    video.onPlaybackStateChanged(PAUSE_EVENT);

    expect(props.onInterruption).toHaveBeenCalledTimes(1);
  });

  it('is ignored when the caller requested it', () => {
    const { props, video } = renderPlayer({ isPlaying: false });

    video.onPlaybackStateChanged(PAUSE_EVENT);

    expect(props.onInterruption).not.toHaveBeenCalled();
  });

  it('is ignored when a seek causes it', () => {
    const { props, video } = renderPlayer({ isPlaying: true });

    props.ref.current.seekTo(30);
    video.onPlaybackStateChanged(PAUSE_EVENT);

    expect(props.onInterruption).not.toHaveBeenCalled();
  });

  it('is an interruption 500 ms after a seek', () => {
    const { props, video } = renderPlayer({ isPlaying: true });

    props.ref.current.seekTo(30);
    jest.advanceTimersByTime(500);
    video.onPlaybackStateChanged(PAUSE_EVENT);

    expect(props.onInterruption).toHaveBeenCalledTimes(1);
  });

  it('is ignored on Android, where buffering causes it', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { props, video } = renderPlayer({ isPlaying: true });

    video.onPlaybackStateChanged(PAUSE_EVENT);

    expect(props.onInterruption).not.toHaveBeenCalled();
  });
});

it.each([
  [
    'Android',
    { errorCode: '22004', errorException: 'https://bucket.test/?signature=1' },
    'Playback failed with code 22004',
  ],
  [
    'iOS',
    { code: -1100, localizedDescription: 'https://bucket.test/?signature=1' },
    'Playback failed with code -1100',
  ],
])(
  'reports only the code of an %s error',
  (_platform, error, expectedMessage) => {
    const { props, video } = renderPlayer();

    video.onError({ error });

    expect(props.onError).toHaveBeenCalledWith(new Error(expectedMessage));
  },
);
