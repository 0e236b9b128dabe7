import { SignedInAccountContext } from 'hooks/useAccount';

import { AccountNavigator } from './AccountNavigator';
import { SignInNavigator } from './SignInNavigator';
import { useLaunch } from './useLaunch';

export function RootNavigator() {
  const { appState, completeLaunch } = useLaunch();

  switch (appState.status) {
    case 'loading':
      // The native splash screen covers the app.
      return null;
    case 'signed_out':
      return <SignInNavigator onReady={completeLaunch} />;
    case 'signed_in':
      return (
        <SignedInAccountContext value={appState.account}>
          <AccountNavigator onReady={completeLaunch} />
        </SignedInAccountContext>
      );
  }
}
