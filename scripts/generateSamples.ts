// Regenerates dev/samples/recordings from dev/samples/scripts. Requires flite and ffmpeg.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format } from 'prettier';

import { type SampleId, SAMPLES } from 'dev/samples/catalogue';
import { runFfmpeg } from 'dev/samples/runFfmpeg';
import { getSamplePaths, PORTRAIT_PATH } from 'dev/samples/sample';
import {
  FLITE_SAMPLE_RATE_HZ,
  synthesiseScript,
  type Voice,
} from 'dev/samples/synthesiseScript';
import { withTemporaryDirectory } from 'functions/src/withTemporaryDirectory';

const VOICES: Record<SampleId, Voice> = {
  confident: {
    name: 'slt',
    pitchSdHz: 75,
    sentencePauseSec: 0.45,
    durationSec: 180,
  },
  hesitant: {
    name: 'awb',
    pitchSdHz: 18,
    sentencePauseSec: 1.1,
    durationSec: 180,
  },
  rushed: { name: 'rms', pitchSdHz: 24, sentencePauseSec: 0, durationSec: 180 },
  steady: {
    name: 'rms',
    pitchSdHz: 24,
    sentencePauseSec: 0.9,
    durationSec: 120,
  },
};

/** A head and shoulders, drawn as a circle and an ellipse on a gradient. */
const PORTRAIT_SOURCE = [
  'nullsrc=size=720x1280:rate=2:duration=10',
  "geq=lum='40+Y/40+50*max(lt(hypot(X-360,Y-560),150),lt(hypot((X-360)/1.1,(Y-1280)/1.6),330))':cb=142:cr=120",
  'scale=360:640',
].join(',');

async function generateSample(sampleId: SampleId, directory: string) {
  const { scriptPath, audioPath, transcriptPath } = getSamplePaths(sampleId);
  const { pcm, ...timedTranscript } = synthesiseScript(
    await readFile(scriptPath, 'utf8'),
    VOICES[sampleId],
    path.join(directory, 'segment.wav'),
  );
  const pcmPath = path.join(directory, 'sample.pcm');
  await writeFile(pcmPath, pcm);
  await runFfmpeg(
    ['-f', 's16le', '-ar', String(FLITE_SAMPLE_RATE_HZ), '-i', pcmPath],
    ['-af', 'apad', '-t', String(timedTranscript.durationSec)],
    ['-c:a', 'libopus', '-b:a', '16k', '-frame_duration', '40'],
    ['-application', 'voip', '-bitexact', audioPath],
  );
  await writeFile(
    transcriptPath,
    await format(JSON.stringify(timedTranscript), { parser: 'json' }),
  );
}

void withTemporaryDirectory(async directory => {
  for (const { id } of SAMPLES) {
    await generateSample(id, directory);
  }
  await runFfmpeg(
    ['-f', 'lavfi', '-i', PORTRAIT_SOURCE],
    ['-c:v', 'libvpx', '-bitexact', PORTRAIT_PATH],
  );
});
