import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from 'hooks/useAccount';

import { useAppNavigation } from './useAppNavigation';

/** Returns the action that pops to the Walkthrough or to the Home tab, and its button label. */
export function useReturnToRoot() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWalkthroughDone = useAccountState(
    state => state.user.walkthroughDone,
  );

  const returnToRoot = useCallback(() => {
    if (isWalkthroughDone) {
      navigation.popTo('Tabs', { screen: 'Home' });
    } else {
      navigation.popToTop();
    }
  }, [isWalkthroughDone, navigation]);

  return {
    returnToRoot,
    returnLabel: t(
      isWalkthroughDone ? 'actions.backToHome' : 'actions.backToTour',
    ),
  };
}
