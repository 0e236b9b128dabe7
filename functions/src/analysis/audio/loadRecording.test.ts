import {
  getSpeechInput,
  setUpMediaFiles,
} from 'dev/testing/analysis/setUpMediaFiles';

import { loadRecording } from './loadRecording';

const { encodeFile } = setUpMediaFiles();

function createRecording(durationSec) {
  return encodeFile('answer.wav', getSpeechInput(10), [
    '-af',
    `aresample=16000,apad=whole_dur=${durationSec}`,
  ]);
}

describe('loadRecording', () => {
  it.each([18, 182])('accepts a duration of %d s', async durationSec => {
    expect(
      await loadRecording(await createRecording(durationSec)),
    ).toMatchObject({
      status: 'loaded',
      audio: { durationSec },
    });
  });

  it.each([17.9, 182.1])('rejects a duration of %d s', async durationSec => {
    expect(await loadRecording(await createRecording(durationSec))).toEqual({
      status: 'failed',
      reason: 'invalid_duration',
    });
  });
});
