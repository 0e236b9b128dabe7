import type { ViewProps } from 'react-native';

/** Returns the props of a progress indicator. Without `label` the indicator is decorative. */
export function getProgressAccessibilityProps(
  label: string | undefined,
  fraction: number,
): ViewProps {
  if (label === undefined) {
    return {};
  }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
}
