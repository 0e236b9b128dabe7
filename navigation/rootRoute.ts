import type { AccountState } from 'store/AccountState';

/** The route at the bottom of a signed-in user's stack. */
export type RootRoute = 'Restoring' | 'Goals' | 'Walkthrough' | 'Tabs';

export function selectRootRoute(state: AccountState): RootRoute {
  if (!state.isRestored) {
    return 'Restoring';
  }
  if (state.goal === null) {
    return 'Goals';
  }
  return state.user.walkthroughDone ? 'Tabs' : 'Walkthrough';
}

/** True when Spin and the screens that follow it are in the stack's routes. */
export function hasPracticeRoutes(rootRoute: RootRoute): boolean {
  return rootRoute === 'Walkthrough' || rootRoute === 'Tabs';
}
