import { useEffect, useEffectEvent } from 'react';

import { fetchSampleRecording } from 'dev/samples/sampleClient';
import { CONTROL_URL } from 'dev/servers/control/controlClient';
import type { MediaKind } from 'domain/media';
import type { CameraPreviewProps } from 'services/recorder/Recorder';

import { getSettings, previewClock } from '../../settings';
import { Silhouette } from '../Silhouette';
import type { StoredFile } from '../storage';
import type { CaptureSource } from './createBrowserRecorder';
import { loadCustomAnswer } from './customAnswer';

function CameraPreview({ onReady }: CameraPreviewProps) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);
  return <Silhouette />;
}

async function fetchAnswer(
  kind: MediaKind,
  durationSec: number,
): Promise<StoredFile> {
  const { answer } = getSettings();
  const source =
    answer === 'custom' ? await loadCustomAnswer() : { sampleId: answer };
  const [recording, audioTrack] = await Promise.all([
    fetchSampleRecording(CONTROL_URL, { durationSec, kind, source }),
    kind === 'video'
      ? fetchSampleRecording(CONTROL_URL, {
          durationSec,
          kind: 'audio',
          source,
        })
      : undefined,
  ]);
  return { ...recording, audioTrack: audioTrack?.blob };
}

/** Supplies the answer that is selected in the settings, cut to the elapsed time of the preview's clock. */
export const sampleSource: CaptureSource = {
  CameraPreview,
  clock: previewClock,
  startCapture: async kind => ({
    getLevel: () => 0.15 + 0.7 * Math.random(),
    finish: elapsedSec => fetchAnswer(kind, elapsedSec),
  }),
};
