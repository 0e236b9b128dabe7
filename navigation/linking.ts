import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';

import type { RootRoute } from './rootRoute';
import type { StackParamList } from './routes';

/** The links that are valid above each root. Any other link is ignored. */
const LINKED_SCREENS: Record<RootRoute, PathConfigMap<StackParamList>> = {
  Restoring: {},
  Goals: {},
  Walkthrough: { Spin: 'spin' },
  Tabs: {
    Tabs: { screens: { Home: 'home' } },
    Spin: 'spin',
    EditGoals: 'goals',
    Subscription: 'subscription',
  },
};

/** A link that launches the app opens its screen above `rootRoute`, so that back stays in the app. */
export function createLinking(
  rootRoute: RootRoute,
): LinkingOptions<StackParamList> {
  return {
    prefixes: ['spoke://'],
    config: { initialRouteName: rootRoute, screens: LINKED_SCREENS[rootRoute] },
  };
}
