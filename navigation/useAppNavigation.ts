import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParamList } from './routes';

/** Also valid in a tab screen, whose stack actions propagate to the parent navigator. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
