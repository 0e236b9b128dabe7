import { StackActions } from '@react-navigation/native';

import { useIsPro } from 'hooks/useIsPro';
import type { ScreenProps } from 'navigation/routes';

import { OfferView } from './OfferView';
import { SuccessView } from './SuccessView';
import { useBillingActions } from './useBillingActions';
import { WaitingView } from './WaitingView';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { feature, destination } = route.params;
  const isPro = useIsPro();
  const actions = useBillingActions(returnToFeature);
  const { notice } = actions;

  function returnToFeature() {
    // A restore can complete after the user has closed the Paywall.
    if (!navigation.isFocused()) {
      return;
    }
    if (destination) {
      navigation.dispatch(
        StackActions.replace(destination.name, destination.params),
      );
    } else {
      navigation.goBack();
    }
  }

  if (isPro) {
    return <SuccessView feature={feature} onContinue={returnToFeature} />;
  }
  if (notice === 'pending' || notice === 'unconfirmed') {
    return (
      <WaitingView
        notice={notice}
        actions={actions}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <OfferView
      feature={feature}
      actions={actions}
      onClose={navigation.goBack}
    />
  );
}
