import { getRecordingCue } from './recordingCue';

it.each([
  ['opening', 0, 90],
  ['opening', 14, 90],
  ['body', 15, 90],
  ['body', 44, 60],
  ['close', 45, 60],
  ['body', 89, 120],
  ['close', 89, 90],
  ['targetReached', 90, 90],
  ['targetReached', 164, 120],
  ['nearLimit', 165, 120],
  ['nearLimit', 180, 60],
])(
  'returns %s at %d s of a %d s target',
  (expectedCue, elapsedSec, targetSec) => {
    expect(getRecordingCue(elapsedSec, targetSec)).toBe(expectedCue);
  },
);
