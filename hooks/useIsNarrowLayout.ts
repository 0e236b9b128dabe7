import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 300;

/** True when the text is so large for the screen's width that columns must stack. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
