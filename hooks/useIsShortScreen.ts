import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 780;

/** True when the screen is so short for the text size that a fixed layout must be compact. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
