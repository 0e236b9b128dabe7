import { screen } from '@testing-library/react-native';

import { createSeedAccount } from 'dev/seed/createSeedAccount';
import {
  createFailedSession,
  createScoredSession,
  createSpunDraw,
} from 'dev/seed/sessions';
import { renderApp } from 'dev/testing/renderApp';
import { createScores } from 'domain/scores';

/** The footer repeats the name of the current step's card. */
const getButton = name => screen.getAllByRole('button', { name }).at(-1);

const countDoneSteps = () => screen.queryAllByText('Step done').length;

function renderWalkthrough(walkthroughStep, options = {}) {
  return renderApp({
    account: createSeedAccount({
      ...options,
      user: { walkthroughStep, walkthroughDone: false },
    }),
  });
}

async function openComparison(sessions) {
  const app = await renderWalkthrough(5, { sessions });
  await app.user.press(getButton('See how you compare'));
  return app;
}

it('says that the tour runs once', async () => {
  await renderWalkthrough(0);
  expect(screen.getByText('This tour runs once.')).toBeVisible();
});

it('completes the spin step when today has a draw', async () => {
  await renderWalkthrough(0, { draws: [createSpunDraw()] });
  expect(countDoneSteps()).toBe(1);
});

it('completes the record step after a failed analysis', async () => {
  await renderWalkthrough(1, {
    sessions: [createFailedSession('scoring_failed')],
  });
  expect(countDoneSteps()).toBe(2);
});

it.each([
  [3, 'Learn the Daily Word'],
  [4, 'Read the Daily Insight'],
])(
  'completes step index %i when its sheet is closed',
  async (stepIndex, label) => {
    const { user } = await renderWalkthrough(stepIndex, {
      sessions: [createScoredSession()],
    });
    await user.press(getButton(label));
    await user.press(getButton('Got it'));
    expect(countDoneSteps()).toBe(stepIndex + 1);
  },
);

describe('skipping the recording', () => {
  async function skipRecording() {
    const { user } = await renderWalkthrough(1, { draws: [createSpunDraw()] });
    await user.press(getButton("I'll record later"));
  }

  it('continues with the Daily Word', async () => {
    await skipRecording();
    expect(getButton('Learn the Daily Word')).toBeVisible();
  });

  it('ticks neither the record step nor the feedback step', async () => {
    await skipRecording();
    expect(countDoneSteps()).toBe(1);
  });
});

it('offers the way back to the tour below the first feedback', async () => {
  const { user } = await renderWalkthrough(2, {
    sessions: [createScoredSession()],
  });
  await user.press(getButton('Read your feedback'));
  await user.press(getButton('Back to the tour'));
  expect(countDoneSteps()).toBe(3);
});

it('resumes at its step after a relaunch', async () => {
  const { user, relaunchApp } = await renderWalkthrough(3);
  await user.press(getButton('Learn the Daily Word'));
  await user.press(getButton('Got it'));
  await relaunchApp();
  expect(screen.getByText('4 of 5')).toBeVisible();
});

it.each([
  [64, 'You start 9 points above the average speaker'],
  [55, 'You start level with the average speaker'],
  [48, "The first take is the hardest, and it's done"],
])(
  'compares a first score of %i with the average speaker',
  async (score, expectedHeading) => {
    await openComparison([
      createScoredSession({ scores: createScores(() => score) }),
    ]);
    expect(
      screen.getByRole('heading', { name: expectedHeading }),
    ).toBeVisible();
  },
);

it('shows the comparison as pending without a score', async () => {
  await openComparison([createFailedSession('scoring_failed')]);
  expect(screen.getByText('Your first score is still to come')).toBeVisible();
});

it.each([
  ['no recording', []],
  ['a rejected recording', [createFailedSession('no_speech')]],
])('asks for an answer in the comparison with %s', async (_, sessions) => {
  await openComparison(sessions);
  expect(screen.getByText(/record your answer from Home/)).toBeVisible();
});

it('opens Home on a relaunch after the tour', async () => {
  const { user, relaunchApp } = await openComparison([createScoredSession()]);
  await user.press(getButton('Go to Home'));
  await relaunchApp();
  expect(screen.getByText('Good morning')).toBeVisible();
});
