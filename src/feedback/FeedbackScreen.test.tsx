import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from 'dev/fakes/createFakeServices';
import { createFeedback } from 'dev/seed/createFeedback';
import { createSubscription } from 'dev/seed/createSeedAccount';
import {
  createFailedSession,
  createQueuedSession,
  createScoredSession,
} from 'dev/seed/sessions';
import { openFeedback } from 'dev/testing/openFeedback';

const session = createScoredSession();
const PRO_USER = createSubscription('active');
const PRO_FIELDS = {
  strongestLines: ['I asked.'],
  structure: {
    opening: true,
    body: true,
    close: false,
    notes: ['Direct.', 'In order.', 'It trailed off.'],
  },
};

const getButton = name => screen.getByRole('button', { name });

function openScoredFeedback(overrides = {}, user = {}) {
  return openFeedback({
    user,
    sessions: [session],
    feedback: [createFeedback(session, overrides)],
  });
}

describe('before the score', () => {
  it('shows the upload progress', async () => {
    const services = createFakeServices();
    services.mediaStore.upload.hold();
    await openFeedback({ sessions: [createQueuedSession()] }, services);
    await act(async () =>
      services.mediaStore.upload.requests[0].onProgress(0.6),
    );
    expect(screen.getByText('60%')).toBeVisible();
  });

  describe('while the analysis runs', () => {
    beforeEach(async () => {
      const services = createFakeServices();
      services.api.analyseSession.hold();
      await openFeedback({ sessions: [createQueuedSession()] }, services);
    });

    it('shows "Analysing…"', () => {
      expect(screen.getByText('Analysing…')).toBeVisible();
    });

    it('offers no retake', () => {
      expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
    });
  });

  it('shows "Will analyse when online" without a connection', async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);
    await openFeedback({ sessions: [createQueuedSession()] }, services);
    expect(screen.getByText('Will analyse when online')).toBeVisible();
  });

  it('scores the session once consent is given', async () => {
    const { user } = await openFeedback({
      user: { aiConsentAt: null },
      sessions: [createQueuedSession()],
    });
    await user.press(getButton('Review and allow'));
    await user.press(getButton('Allow AI feedback'));
    expect(await screen.findByText('Filler words')).toBeVisible();
  });
});

describe('after a failure', () => {
  it.each([
    ['scoring_failed', 'Feedback failed'],
    ['no_speech', "We couldn't hear you"],
    ['invalid_media', "We couldn't open that recording"],
    ['invalid_date', "Check your phone's date"],
    ['quota_exceeded', 'Saved, not scored'],
  ])('explains %s', async (reason, expectedHeading) => {
    await openFeedback({ sessions: [createFailedSession(reason)] });
    expect(
      screen.getByRole('heading', { name: expectedHeading }),
    ).toBeVisible();
  });

  it('scores the session on retry', async () => {
    const { user } = await openFeedback({
      sessions: [createFailedSession('scoring_failed')],
    });
    await user.press(getButton('Try again'));
    expect(await screen.findByText('Filler words')).toBeVisible();
  });

  it('offers no retake after the response of the analysis is lost', async () => {
    const services = createFakeServices();
    services.api.syncAccount.fail();
    services.api.analyseSession.dropResponses();
    await openFeedback({ sessions: [createQueuedSession()] }, services);
    await screen.findByText('Will analyse when online');
    expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
  });

  it('opens Record for a retake', async () => {
    const { user } = await openFeedback({
      sessions: [createFailedSession('no_speech')],
    });
    await user.press(getButton('Retake'));
    expect(
      await screen.findByRole('button', { name: 'Start recording' }),
    ).toBeVisible();
  });
});

describe('with a score', () => {
  it('shows the five scores', async () => {
    await openScoredFeedback();
    expect(screen.getAllByLabelText(/^\w+: \d+ out of 100/)).toHaveLength(5);
  });

  it('names the lowest score for a screen reader', async () => {
    await openScoredFeedback();
    expect(
      screen.getByLabelText('Presence: 61 out of 100, your lowest'),
    ).toBeVisible();
  });

  it('shows the pace with its band', async () => {
    await openScoredFeedback({ wpm: 171 });
    expect(await screen.findByLabelText('171 words a minute')).toBeVisible();
    expect(screen.getByText('Rushing')).toBeVisible();
  });

  it('lists the fillers by word', async () => {
    await openScoredFeedback();
    expect(await screen.findAllByText(/^(um × 3|you know × 2)$/)).toHaveLength(
      2,
    );
  });

  it('names a missing part of the structure', async () => {
    await openScoredFeedback(PRO_FIELDS);
    expect(await screen.findByText('No close')).toBeVisible();
  });

  it('reports a pitch deviation below 2 semitones as flat', async () => {
    await openScoredFeedback({ pitchSdSemitones: 1.9 });
    expect(await screen.findByLabelText('Pitch: Flat')).toBeVisible();
  });

  it('shows a Pro user the strongest lines and structure notes', async () => {
    await openScoredFeedback(PRO_FIELDS, PRO_USER);
    expect(
      await screen.findAllByText(/“I asked.”|It trailed off./),
    ).toHaveLength(2);
  });

  it('reveals the strongest lines after a restore from the upsell', async () => {
    const { services, user } = await openScoredFeedback(PRO_FIELDS);
    services.billing.setStatus('active');
    await user.press(
      await screen.findByRole('button', { name: 'Unlock full feedback' }),
    );
    await user.press(await screen.findByRole('button', { name: 'Restore' }));
    expect(await screen.findByText('“I asked.”')).toBeVisible();
  });

  it('opens the Paywall when a free user tries again', async () => {
    const { user } = await openScoredFeedback();
    await user.press(await screen.findByRole('button', { name: /^Try again/ }));
    expect(
      await screen.findByRole('button', { name: 'Restore' }),
    ).toBeVisible();
  });

  it('compares a second attempt with the first', async () => {
    const second = createScoredSession({
      id: 'second',
      createdAt: session.createdAt + 1,
      durationSec: 120,
      fillerTotal: 2,
    });
    await openFeedback({ user: PRO_USER, sessions: [session, second] });
    expect(
      await screen.findByLabelText(
        'Fillers a minute: 3.2 in the first take, 1 in this one',
      ),
    ).toBeVisible();
  });
});

it('shows the recorded duration throughout when the decoded audio is slightly shorter', async () => {
  await openScoredFeedback({ durationSec: 93.98 });
  expect(await screen.findByText('in 1:34')).toBeVisible();
  expect(screen.queryByText(/1:33/)).toBeNull();
});

it("compares a first take with the previous day's first take, not with its practice", async () => {
  const date = '2027-01-13';
  const firstTake = createScoredSession({ date, scores: { pace: 80 } });
  const practice = createScoredSession({
    date,
    id: 'practice',
    createdAt: firstTake.createdAt + 1,
  });
  await openFeedback({
    user: PRO_USER,
    sessions: [firstTake, practice, session],
  });
  expect(screen.getByText('+4 on last time')).toBeVisible();
});
