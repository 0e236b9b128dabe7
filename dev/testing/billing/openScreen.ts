import { act, screen } from '@testing-library/react-native';

import type { StackParamList } from 'navigation/routes';
import { TabNavigator } from 'navigation/TabNavigator';

/** Pushes a screen above the tabs of the rendered app, as any locked feature does. */
export function openScreen<Name extends keyof StackParamList>(
  name: Name,
  params: StackParamList[Name],
): Promise<void> {
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  return act(async () => navigation.navigate(name, params));
}
