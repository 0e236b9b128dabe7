import { NavigationContainer } from '@react-navigation/native';

import { CodeEntryScreen } from 'src/auth/CodeEntryScreen';
import { SignInScreen } from 'src/auth/SignInScreen';

import { Stack, STACK_OPTIONS } from './Stack';
import { useNavigationTheme } from './useNavigationTheme';

export function SignInNavigator({ onReady }: { onReady: () => void }) {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} onReady={onReady}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
