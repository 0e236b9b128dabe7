import type { MediaKind } from 'domain/media';

import { DURATION_HEADER } from './catalogue';

type SampleSource =
  { sampleId: string } | { recording: Blob; transcript: string };

/** Returns a WebM recording of at most `durationSec`, whose transcript is registered with the fake AI server. */
export async function fetchSampleRecording(
  controlUrl: string,
  request: { durationSec: number; kind: MediaKind; source: SampleSource },
): Promise<{ blob: Blob; durationSec: number }> {
  const body = new FormData();
  body.append('durationSec', String(request.durationSec));
  body.append('kind', request.kind);
  for (const [name, value] of Object.entries(request.source)) {
    body.append(name, value);
  }
  const response = await fetch(`${controlUrl}/samples/recordings`, {
    method: 'POST',
    body,
  });
  if (!response.ok) {
    throw new Error((await response.json()).error);
  }
  return {
    blob: await response.blob(),
    durationSec: Number(response.headers.get(DURATION_HEADER)),
  };
}
