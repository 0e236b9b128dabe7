import type { LinkingOptions } from '@react-navigation/native';

import { hasPracticeRoutes, type RootRoute } from './rootRoute';
import type { StackParamList } from './routes';

/** A link that launches the app opens its screen above `rootRoute`, so that back stays in the app. */
export function createLinking(
  rootRoute: RootRoute,
): LinkingOptions<StackParamList> {
  return {
    prefixes: ['spoke://'],
    config: {
      initialRouteName: rootRoute,
      screens: {
        Tabs: { screens: { Home: 'home' } },
        Spin: 'spin',
        Subscription: 'subscription',
      },
    },
  };
}
