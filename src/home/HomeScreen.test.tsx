import { act, screen } from '@testing-library/react-native';

import { getDailyInsight, getDailyWord } from 'content/dailyEntries';
import { createFakeServices } from 'dev/fakes/createFakeServices';
import { createSeedAccount } from 'dev/seed/createSeedAccount';
import {
  createFailedSession,
  createQueuedSession,
  createScoredSession,
  createSpunDraw,
} from 'dev/seed/sessions';
import { renderApp } from 'dev/testing/renderApp';

const renderHome = (options = {}, services = createFakeServices()) =>
  renderApp({ account: createSeedAccount(options), services });

const createSessions = (days, scores = {}) =>
  days.map(day => createScoredSession({ date: `2027-01-${day}`, scores }));

describe('the Today panel', () => {
  it('offers the wheel before the spin', async () => {
    await renderHome();
    expect(
      screen.getByRole('button', { name: 'Spin the wheel' }),
    ).toBeVisible();
  });

  it('names the challenge after the spin', async () => {
    await renderHome({ draws: [createSpunDraw()] });
    expect(screen.getByText('Your best mistake')).toBeVisible();
  });

  it('shows a queued session as pending', async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);
    await renderHome({ sessions: [createQueuedSession()] }, services);
    expect(screen.getByText('Recorded · Pending')).toBeVisible();
  });

  it('shows a failed analysis', async () => {
    await renderHome({ sessions: [createFailedSession('scoring_failed')] });
    expect(screen.getByText('Feedback failed')).toBeVisible();
  });

  it('shows the score of the counted session, not of later practice', async () => {
    const practice = createScoredSession({
      id: 'practice',
      createdAt: Date.parse('2027-01-14T09:00:00Z'),
      scores: { pace: 0 },
    });
    await renderHome({ sessions: [createScoredSession(), practice] });
    expect(
      screen.getByRole('img', { name: 'Score 76 out of 100' }),
    ).toBeVisible();
  });

  it('shows the time until the next spin', async () => {
    await renderHome({ sessions: [createScoredSession()] });
    expect(screen.getByText('Next spin in 14 h')).toBeVisible();
  });

  it('offers the wheel again at midnight', async () => {
    const { services, advanceTime } = await renderHome({
      sessions: [createScoredSession()],
    });
    services.clock.setNow(Date.parse('2027-01-14T23:59:00Z'));
    await advanceTime(60_000);
    expect(
      screen.getByRole('button', { name: 'Spin the wheel' }),
    ).toBeVisible();
  });
});

it('offers the daily reminder after the first score', async () => {
  await renderHome({ sessions: [createScoredSession()] });
  expect(
    screen.getByRole('button', { name: 'Set a daily reminder' }),
  ).toBeVisible();
});

it('shows the streak', async () => {
  await renderHome({ sessions: createSessions([12, 13]) });
  expect(screen.getByLabelText('Streak: 2 days')).toBeVisible();
});

it('marks the practised days of the week', async () => {
  await renderHome({ sessions: createSessions([10, 12, 13]) });
  expect(screen.getAllByRole('img', { name: /: practised/ })).toHaveLength(2);
});

it('encourages a user whose streak is lost', async () => {
  await renderHome({ sessions: createSessions([10, 11]) });
  expect(screen.getByText('Today is a fresh start')).toBeVisible();
});

it('says when the phone is offline', async () => {
  const { services } = await renderHome();
  await act(async () => services.connectivity.setOnline(false));
  expect(screen.getByText("You're offline")).toBeVisible();
});

it('counts the sessions until the index unlocks', async () => {
  await renderHome({ sessions: createSessions([13]) });
  expect(screen.getByText('Unlocks after 2 more sessions')).toBeVisible();
});

it('shows the weekly change of the unlocked index', async () => {
  await renderHome({
    sessions: [
      ...createSessions([10], { pace: 55 }),
      ...createSessions([12, 13]),
    ],
  });
  expect(screen.getByText('+6 this week')).toBeVisible();
});

it('acceptance check 8: the chip reads Pace when pace averages 40 and the other skills at least 60', async () => {
  await renderHome({ sessions: createSessions([11, 12, 13], { pace: 40 }) });
  expect(screen.getByText('Biggest opportunity: Pace')).toBeVisible();
});

it('shows the example of the Daily Word in its sheet', async () => {
  const { user } = await renderHome();
  await user.press(screen.getByRole('button', { name: /Daily Word/ }));
  expect(
    screen.getByText(`“${getDailyWord('2027-01-14').example}”`),
  ).toBeVisible();
});

it('shows the Daily Insight of the date', async () => {
  await renderHome();
  expect(screen.getByText(getDailyInsight('2027-01-14').text)).toBeVisible();
});

it("stops suggesting the Daily Word for today's answer once that is recorded", async () => {
  const { user } = await renderHome({ sessions: [createScoredSession()] });
  await user.press(screen.getByRole('button', { name: /Daily Word/ }));
  expect(
    screen.getByText('Try it out in a real conversation today.'),
  ).toBeVisible();
});

it("stops offering the spin in the offline notice once today's answer is recorded", async () => {
  const { services } = await renderHome({ sessions: [createScoredSession()] });
  await act(async () => services.connectivity.setOnline(false));
  expect(screen.getByText(/^Today already counts/)).toBeVisible();
});

describe("yesterday's session", () => {
  const date = '2027-01-13';

  it('is offered when it was queued and is scored today', async () => {
    const { user } = await renderHome({
      sessions: [createQueuedSession({ date })],
    });
    await user.press(
      await screen.findByRole('button', { name: 'Read my feedback' }),
    );
    expect(await screen.findByText('Filler words')).toBeVisible();
  });

  it('is no longer offered after it was opened', async () => {
    const { user } = await renderHome({
      sessions: [createQueuedSession({ date })],
    });
    await user.press(
      await screen.findByRole('button', { name: 'Read my feedback' }),
    );
    await user.press(screen.getByRole('button', { name: 'Close' }));
    expect(screen.queryByText('Your feedback is ready')).toBeNull();
  });

  it('is reported when it is rejected today', async () => {
    const receivedAt = Date.parse('2027-01-14T09:00:00Z');
    await renderHome({
      sessions: [createFailedSession('no_speech', { date, receivedAt })],
    });
    expect(
      screen.getByText("We couldn't score “Your best mistake”."),
    ).toBeVisible();
  });

  it('has no notice when it was scored yesterday', async () => {
    await renderHome({ sessions: [createScoredSession({ date })] });
    expect(screen.queryByText('Your feedback is ready')).toBeNull();
  });
});

it('mentions the queued sessions beside the locked index', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  const sessions = [
    createQueuedSession({ date: '2027-01-13' }),
    createQueuedSession(),
  ];
  await renderHome({ sessions }, services);
  expect(
    screen.getByText('2 saved answers are waiting to be scored.'),
  ).toBeVisible();
});
