import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { StackParamList } from './routes';

export const Stack = createNativeStackNavigator<StackParamList>();

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};

/** For a screen with a close button. A native modal presentation would cover toasts on iOS. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
};
