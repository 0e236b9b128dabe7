import { applyProfileChanges, createUser } from './user';

const user = {
  ...createUser({ id: 'user-1', email: 'sam@example.com', createdAt: 0 }),
  walkthroughStep: 5,
  walkthroughDone: true,
  aiConsentAt: 1,
};

it('clears a field that is changed to null', () => {
  expect(
    applyProfileChanges(user, { aiConsentAt: null }).aiConsentAt,
  ).toBeNull();
});

it('never decreases walkthrough progress', () => {
  expect(
    applyProfileChanges(user, { walkthroughStep: 2, walkthroughDone: false }),
  ).toEqual(user);
});
