import { getInitialState, getNextState } from './recordingMachine';

const DRAFT = { sessionId: 'session', durationSec: 47 };
const RECORDING = { phase: 'recording', mediaKind: 'video' };

const createCountdown = remainingSec => ({
  phase: 'countdown',
  mediaKind: 'audio',
  remainingSec,
});
const createStopping = intent => ({ phase: 'stopping', intent });
const createFinishEvent = (durationSec, endReason) => ({
  type: 'recorder_finished',
  draft: { ...DRAFT, durationSec },
  endReason,
});

describe('getInitialState', () => {
  it('is ready without a draft', () => {
    expect(getInitialState(null)).toEqual({ phase: 'ready' });
  });

  it('is ready with an unfinished draft', () => {
    expect(getInitialState({ ...DRAFT, durationSec: null })).toEqual({
      phase: 'ready',
    });
  });

  it('is interrupted with a kept draft', () => {
    expect(getInitialState(DRAFT)).toEqual({
      phase: 'interrupted',
      draft: DRAFT,
    });
  });
});

describe('countdown', () => {
  it('starts at 3 s', () => {
    expect(
      getNextState({ phase: 'ready' }, { type: 'start', mediaKind: 'audio' }),
    ).toEqual(createCountdown(3));
  });

  it('decreases on each tick', () => {
    expect(getNextState(createCountdown(3), { type: 'tick' })).toEqual(
      createCountdown(2),
    );
  });

  it('ends in a recording of the selected kind', () => {
    expect(getNextState(createCountdown(1), { type: 'tick' })).toEqual({
      phase: 'recording',
      mediaKind: 'audio',
    });
  });

  it.each([
    ['stop', 'ready'],
    ['interrupt', 'ready'],
    ['setup_failed', 'failed'],
  ])('changes on %s to %s', (type, expectedPhase) => {
    expect(getNextState(createCountdown(2), { type })).toEqual({
      phase: expectedPhase,
    });
  });
});

describe('recording', () => {
  it.each([
    ['stop', 'save'],
    ['interrupt', 'keep'],
    ['discard', 'discard'],
  ])('stops on %s with the intent to %s', (type, expectedIntent) => {
    expect(getNextState(RECORDING, { type })).toEqual(
      createStopping(expectedIntent),
    );
  });

  it.each([
    ['saving', 'max_duration', 180],
    ['interrupted', 'interrupted', 20],
    ['too_short', 'interrupted', 19.9],
  ])(
    'changes to %s when the recorder ends with %s at %d s',
    (expectedPhase, endReason, durationSec) => {
      expect(
        getNextState(RECORDING, createFinishEvent(durationSec, endReason))
          .phase,
      ).toBe(expectedPhase);
    },
  );

  it('waits for the file after a camera error', () => {
    expect(getNextState(RECORDING, { type: 'setup_failed' })).toBeUndefined();
  });
});

describe('stopping', () => {
  it.each([
    ['saving', 'save', 20],
    ['too_short', 'save', 19.9],
    ['interrupted', 'keep', 20],
    ['too_short', 'keep', 19.9],
    ['ready', 'discard', 90],
  ])(
    'changes to %s with the intent to %s a %d s file',
    (expectedPhase, intent, durationSec) => {
      expect(
        getNextState(
          createStopping(intent),
          createFinishEvent(durationSec, 'stopped'),
        ).phase,
      ).toBe(expectedPhase);
    },
  );

  it.each([
    ['too_short', 'save', 0.2],
    ['failed', 'save', 60],
    ['ready', 'discard', 60],
  ])(
    'changes to %s with the intent to %s when the recorder fails at %d s',
    (expectedPhase, intent, elapsedSec) => {
      expect(
        getNextState(createStopping(intent), {
          type: 'recorder_failed',
          elapsedSec,
        }).phase,
      ).toBe(expectedPhase);
    },
  );

  it.each(['save', 'discard'])(
    'keeps the intent to %s on an interruption',
    intent => {
      expect(
        getNextState(createStopping(intent), { type: 'interrupt' }),
      ).toBeUndefined();
    },
  );
});

describe('a finished draft', () => {
  it.each([
    ['interrupted', 'save', 'saving'],
    ['saving', 'save_succeeded', 'saved'],
    ['saving', 'save_failed', 'save_failed'],
    ['save_failed', 'save', 'saving'],
  ])('changes from %s on %s to %s', (phase, type, expectedPhase) => {
    expect(getNextState({ phase, draft: DRAFT }, { type })).toEqual({
      phase: expectedPhase,
      draft: DRAFT,
    });
  });

  it.each(['saving', 'save_failed', 'saved'])(
    'cannot be discarded in the %s phase',
    phase => {
      expect(
        getNextState({ phase, draft: DRAFT }, { type: 'discard' }),
      ).toBeUndefined();
    },
  );

  it('is saved once for two requests', () => {
    expect(
      getNextState({ phase: 'saving', draft: DRAFT }, { type: 'save' }),
    ).toBeUndefined();
  });
});
