import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { MIN_TOUCH_SIZE, radii } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import type { TextTone } from 'constants/theme/tones';
import { MAX_FONT_SCALE } from 'constants/theme/typography';
import { useThemedStyles } from 'hooks/useTheme';
import { formatSignedChange } from 'i18n/format';

/** Fits the longest skill name at a font scale of 1. */
const MIN_WIDTH = 81;

interface TrendOptionProps {
  name: string;
  /** Null in the first week. */
  change: number | null;
  isSelected: boolean;
  onPress: () => void;
}

function getChangeTone(change: number): TextTone {
  if (change === 0) {
    return 'secondary';
  }
  return change > 0 ? 'success' : 'warning';
}

export function TrendOption({
  name,
  change,
  isSelected,
  onPress,
}: TrendOptionProps) {
  const { t } = useTranslation('progress');
  const styles = useThemedStyles(createStyles);
  const minWidth =
    MIN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <Touchable
      role="radio"
      aria-label={
        change === null
          ? name
          : `${name}, ${t('weeklyChange', { change: formatSignedChange(change) })}`
      }
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected, { minWidth }]}
    >
      <Text
        variant="caption"
        weight="semibold"
        tone={isSelected ? 'primary' : 'basic'}
      >
        {name}
      </Text>
      {change !== null && (
        <Text weight="semibold" tone={getChangeTone(change)}>
          {formatSignedChange(change)}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    option: {
      flexGrow: 1,
      flexBasis: '31%',
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      padding: 2,
      borderRadius: radii.tile,
      borderWidth: 1.5,
      borderColor: colors.inset,
      backgroundColor: colors.inset,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryTint,
    },
  });
