import {
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { createSeedAccount } from 'dev/seed/createSeedAccount';
import {
  createRulesEnvironment,
  isAllowed,
} from 'dev/testing/server/createRulesEnvironment';
import { SCENARIOS, SKILLS } from 'domain/goal';

const { user, goal } = createSeedAccount({
  user: { walkthroughStep: 2, walkthroughDone: false },
});

let environment;
let owner;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  owner = environment.authenticatedContext('user-1').firestore();
});
beforeEach(() =>
  environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), 'users/user-1'), user),
  ),
);
afterAll(() => environment.cleanup());

function canUpdateUser(changes) {
  return isAllowed(
    updateDoc(doc(owner, 'users/user-1'), {
      updatedAt: serverTimestamp(),
      ...changes,
    }),
  );
}

function canSet(subpath, data) {
  return isAllowed(
    setDoc(doc(owner, 'users/user-1', subpath), {
      updatedAt: serverTimestamp(),
      ...data,
    }),
  );
}

describe('server-only data', () => {
  it.each([
    { proStatus: 'active' },
    { proExpiresAt: 4_000_000_000_000 },
    { proWillRenew: true },
    { role: 'admin' },
    { id: 'user-2' },
    { email: 'kim@example.com' },
    { createdAt: 0 },
    { lastRevision: 0 },
    { reminderTime: '08:30', proStatus: 'active' },
  ])('denies the owner the user update %j', async changes => {
    expect(await canUpdateUser(changes)).toBe(false);
  });

  it.each([
    ['sessions/a', { status: 'scored', scores: { clarity: 100 } }],
    ['feedback/a', { scores: { clarity: 100 } }],
    ['usage/2027-01-14', { scoredCount: 0 }],
  ])('denies the owner a write to %s of %j', async (subpath, data) => {
    expect(await canSet(subpath, data)).toBe(false);
  });
});

describe('the profile', () => {
  it.each([
    { timezone: 'America/Port-au-Prince' },
    { timezone: 'Etc/GMT+5' },
    { walkthroughStep: 5 },
    { walkthroughDone: true },
    { reminderTime: '23:59' },
    { aiConsentAt: 1_800_000_000_000 },
    { aiConsentAt: null },
  ])('accepts %j', async changes => {
    expect(await canUpdateUser(changes)).toBe(true);
  });

  it.each([
    { timezone: 'A'.repeat(65) },
    { timezone: 1 },
    { walkthroughStep: 1 },
    { walkthroughStep: 2.5 },
    { walkthroughStep: 6 },
    { walkthroughDone: 'true' },
    { reminderTime: '24:00' },
    { reminderTime: '08:30:00' },
    { aiConsentAt: 'today' },
    { aiConsentAt: -1 },
    { updatedAt: new Date(0) },
  ])('denies %j', async changes => {
    expect(await canUpdateUser(changes)).toBe(false);
  });

  it('denies reopening a finished walkthrough', async () => {
    await canUpdateUser({ walkthroughDone: true });

    expect(await canUpdateUser({ walkthroughDone: false })).toBe(false);
  });

  it.each(['aiConsentAt', 'reminderTime', 'proStatus'])(
    'denies removing %s',
    async field => {
      expect(await canUpdateUser({ [field]: deleteField() })).toBe(false);
    },
  );
});

describe('the goal', () => {
  it.each([
    ...SCENARIOS.map(scenario => ({ scenarios: [scenario] })),
    ...SKILLS.map(focusSkill => ({ focusSkill })),
    { scenarios: ['interview', 'dating', 'social'] },
  ])('accepts %j', async changes => {
    expect(await canSet('goals/current', { ...goal, ...changes })).toBe(true);
  });

  it.each([
    { scenarios: [] },
    { scenarios: ['interview', 'dating', 'social', 'pitching'] },
    { scenarios: ['dating', 'dating'] },
    { scenarios: ['unknown'] },
    { scenarios: 'dating' },
    { focusSkill: 'unknown' },
    { role: 'admin' },
    { updatedAt: new Date(0) },
  ])('denies %j', async changes => {
    expect(await canSet('goals/current', { ...goal, ...changes })).toBe(false);
  });
});
