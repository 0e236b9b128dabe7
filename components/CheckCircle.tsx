import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { radii } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { useThemedStyles } from 'hooks/useTheme';

import { Icon } from './Icon';
import { PopIn } from './PopIn';

const ICON_SIZE_RATIO = 0.6;

interface CheckCircleProps {
  isChecked: boolean;
  size?: number;
}

/** Decorative: the surrounding control carries the checked state. */
export function CheckCircle({ isChecked, size = 24 }: CheckCircleProps) {
  const styles = useThemedStyles(createStyles);
  const dimensions = { width: size, height: size };
  return isChecked ? (
    <PopIn style={[styles.checked, dimensions]}>
      <Icon
        icon={Check}
        size={Math.round(size * ICON_SIZE_RATIO)}
        tone="onPrimary"
      />
    </PopIn>
  ) : (
    <View style={[styles.unchecked, dimensions]} />
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    checked: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
    unchecked: {
      borderRadius: radii.pill,
      borderWidth: 1.5,
      borderColor: colors.controlBorder,
    },
  });
