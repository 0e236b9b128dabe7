import Info from 'lucide-react-native/icons/info';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from 'components/Card';
import { IconText } from 'components/IconText';
import type { Feedback } from 'domain/feedback';
import type { MediaKind } from 'domain/media';
import { findMoments } from 'domain/moments';
import { isScoredSession, type Session } from 'domain/session';
import { useIsShortScreen } from 'hooks/useIsShortScreen';

import { SessionHeading } from '../SessionHeading';
import { AudioCover } from './AudioCover';
import { MediaView } from './MediaView';
import { MomentChips } from './MomentChips';
import { createPlayback } from './playback';
import { PlaybackControls } from './PlaybackControls';
import { SeekBar } from './SeekBar';
import { Transcript } from './Transcript';
import { VideoFrame } from './VideoFrame';

interface ReplayContentProps {
  session: Session;
  source: { uri: string; kind: MediaKind };
  /** Playback starts at once from this position. */
  startSec?: number;
  /** Null for a session that is not scored. */
  feedback: Feedback | null;
  onError: () => void;
}

export function ReplayContent({
  session,
  source,
  startSec,
  feedback,
  onError,
}: ReplayContentProps) {
  const { t } = useTranslation('replay');
  const isShortScreen = useIsShortScreen();
  const [playback] = useState(() =>
    createPlayback(session.durationSec, startSec),
  );
  const [isVideoExpanded, setIsVideoExpanded] = useState(false);
  const moments = useMemo(() => feedback && findMoments(feedback), [feedback]);
  const isVideo = source.kind === 'video';
  const isTranscriptVisible =
    feedback !== null && !(isVideo && isVideoExpanded);

  const mediaView = (
    <MediaView
      uri={source.uri}
      kind={source.kind}
      playback={playback}
      onError={onError}
    />
  );
  const momentChips = moments && (
    <MomentChips moments={moments} playback={playback} isVertical={isVideo} />
  );

  return (
    <>
      {isVideo ? (
        <VideoFrame
          isExpanded={!isTranscriptVisible}
          onToggle={
            feedback ? () => setIsVideoExpanded(!isVideoExpanded) : undefined
          }
          details={
            <>
              {!isShortScreen && <SessionHeading session={session} />}
              {momentChips}
            </>
          }
        >
          {mediaView}
        </VideoFrame>
      ) : (
        mediaView
      )}
      {!isVideo && !feedback && (
        <AudioCover challengeId={session.challengeId} />
      )}
      <Card>
        <SeekBar
          peaks={feedback?.waveformPeaks}
          moments={moments}
          playback={playback}
        />
        <PlaybackControls playback={playback} />
      </Card>
      {!isVideo && momentChips}
      {isTranscriptVisible && (
        <Transcript feedback={feedback} playback={playback} />
      )}
      {!isScoredSession(session) && (
        <IconText icon={Info} variant="caption" tone="secondary" isCentered>
          {t('noTranscript')}
        </IconText>
      )}
    </>
  );
}
