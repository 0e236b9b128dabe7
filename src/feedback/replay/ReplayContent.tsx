import { useMemo, useState } from 'react';

import { Card } from 'components/Card';
import type { Feedback } from 'domain/feedback';
import type { MediaKind } from 'domain/media';
import { findMoments } from 'domain/moments';

import { MediaView } from './MediaView';
import { MomentChips } from './MomentChips';
import { createPlayback } from './playback';
import { PlaybackControls } from './PlaybackControls';
import { Transcript } from './Transcript';
import { Waveform } from './Waveform';

interface ReplayContentProps {
  source: { uri: string; kind: MediaKind };
  durationSec: number;
  /** Playback starts at once from this position. */
  startSec?: number;
  /** Null for a session that is not scored. */
  feedback: Feedback | null;
  onError: () => void;
}

export function ReplayContent({
  source,
  durationSec,
  startSec,
  feedback,
  onError,
}: ReplayContentProps) {
  const [playback] = useState(() => createPlayback(durationSec, startSec));
  const moments = useMemo(() => feedback && findMoments(feedback), [feedback]);

  return (
    <>
      <MediaView
        uri={source.uri}
        kind={source.kind}
        playback={playback}
        onError={onError}
      />
      <Card>
        <Waveform
          peaks={feedback?.waveformPeaks}
          moments={moments}
          playback={playback}
        />
        <PlaybackControls playback={playback} />
      </Card>
      {moments && <MomentChips moments={moments} playback={playback} />}
      {feedback && <Transcript feedback={feedback} playback={playback} />}
    </>
  );
}
