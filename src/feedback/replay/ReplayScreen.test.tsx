import { act, screen } from '@testing-library/react-native';

import { lightPalette } from 'constants/theme/palette';
import { createFeedback } from 'dev/seed/createFeedback';
import { createSubscription } from 'dev/seed/createSeedAccount';
import { createFailedSession, createScoredSession } from 'dev/seed/sessions';
import { openFeedback } from 'dev/testing/openFeedback';

const transcript = 'I sent um everything. Then uh nobody replied.';
const session = createScoredSession();
/** Word `index` starts at `10 * index` seconds. */
const feedback = createFeedback(session, {
  transcript,
  wordTimings: transcript.split(' ').map((text, index) => ({
    text,
    startSec: 10 * index,
    endSec: 10 * index + 1,
  })),
  fillers: [{ word: 'uh', count: 1 }],
  fillerOccurrences: [
    { word: 'um', startIndex: 2, endIndex: 3 },
    { word: 'uh', startIndex: 5, endIndex: 6 },
  ],
  pauses: [{ startSec: 31, endSec: 33.4 }],
  strongestLines: ['Then nobody replied.'],
  strongestLineRanges: [{ startIndex: 4, endIndex: 8 }],
  tip: { action: 'Pause.', evidence: 'You sped up.', startSec: 60 },
});

const findButton = name => screen.findByRole('button', { name });

function openProFeedback() {
  return openFeedback({
    user: createSubscription('active'),
    sessions: [session],
    feedback: [feedback],
  });
}

async function openReplay(configureServices = () => {}) {
  const app = await openProFeedback();
  await act(async () => configureServices(app.services));
  await app.user.press(await findButton(/^Replay with transcript/));
  return app;
}

it.each([
  ['the tip', 'Hear it at 1:00', 60],
  ['a filler chip', 'uh × 1', 50],
  ['a quotation', /Then nobody replied/, 40],
])('plays the moment of %s', async (_description, name, expectedSec) => {
  const { services, user } = await openProFeedback();
  await user.press(await findButton(name));
  await findButton('Pause');
  expect(services.player.seekPositions).toEqual([expectedSec]);
});

it('plays from a pressed word', async () => {
  const { services, user } = await openReplay();
  await user.press(await screen.findByText('everything.'));
  expect(services.player.seekPositions.at(-1)).toBe(30);
  expect(services.player.getProps().isPlaying).toBe(true);
});

it('highlights the word at the playback position', async () => {
  const { services } = await openReplay();
  await findButton('Play');
  await act(async () => services.player.playTo(61));
  expect(screen.getByText('nobody')).toHaveStyle({
    backgroundColor: lightPalette.primary,
  });
});

it('plays the next filler with each press of the filler chip', async () => {
  const { services, user } = await openReplay();
  await user.press(await findButton('2 fillers'));
  await user.press(await findButton('2 fillers'));
  expect(services.player.seekPositions.slice(-2)).toEqual([20, 50]);
});

it('marks a pause in the transcript', async () => {
  await openReplay();
  expect(await screen.findByText('2.4 s')).toBeVisible();
});

it('keeps the player loaded when the video is expanded', async () => {
  const { services, user } = await openFeedback({
    sessions: [createScoredSession({ mediaKind: 'video' })],
  });
  await user.press(await findButton(/^Replay with transcript/));
  await user.press(await findButton('Enlarge video'));
  await findButton('Show transcript');
  expect(services.player.seekPositions).toEqual([0]);
});

it('shows the prompt with an audio recording that has no transcript', async () => {
  const { user } = await openFeedback({
    sessions: [createFailedSession('scoring_failed')],
  });
  await user.press(await findButton('Play my recording'));
  expect(await screen.findByText(/^Tell me about a mistake/)).toBeVisible();
});

it('restarts from the beginning after the end', async () => {
  const { services, user } = await openReplay();
  await user.press(await screen.findByText('replied.'));
  await act(async () => services.player.playToEnd());
  await user.press(await findButton('Play'));
  expect(services.player.seekPositions.at(-1)).toBe(0);
});

it('pauses when the app enters the background', async () => {
  const { services, user } = await openReplay();
  await user.press(await findButton('Play'));
  await act(async () => services.device.setForeground(false));
  expect(services.player.getProps().isPlaying).toBe(false);
});

it('loads a remote recording on reconnect', async () => {
  const { services } = await openReplay(({ connectivity }) =>
    connectivity.setOnline(false),
  );
  await screen.findByText('Replay needs a connection');
  await act(async () => services.connectivity.setOnline(true));
  expect(await findButton('Play')).toBeVisible();
});

it('keeps playing a remote recording when the connection drops', async () => {
  const { services, user } = await openReplay();
  await user.press(await findButton('Play'));
  await act(async () => services.connectivity.setOnline(false));
  expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
});

it('says when the recording is not found', async () => {
  await openReplay(({ api }) =>
    api.createDownloadUrl.respondWith({ status: 'not_found' }),
  );
  expect(await screen.findByText('Recording not found')).toBeVisible();
});

it('loads the player again on a retry after its error', async () => {
  const { services, user } = await openReplay();
  await findButton('Play');
  await act(async () => services.player.fail(new Error('HTTP 403')));
  await user.press(await findButton('Try again'));
  expect(await findButton('Play')).toBeVisible();
});

it('opens the Paywall for an earlier day of a free user', async () => {
  const { user } = await openFeedback({
    sessions: [createScoredSession({ date: '2027-01-13' })],
  });
  await user.press(await findButton(/^Replay with transcript/));
  expect(await findButton('Restore')).toBeVisible();
});
