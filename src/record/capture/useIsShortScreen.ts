import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 740;

/** True when the prompt and the full-size timer do not both fit at the current text size. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
