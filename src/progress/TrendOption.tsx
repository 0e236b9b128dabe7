import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import type { TextTone } from 'constants/theme/tones';
import { useThemedStyles } from 'hooks/useTheme';
import { formatSignedChange } from 'i18n/format';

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
      style={[styles.option, isSelected && styles.selected]}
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
      minWidth: '31%',
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
      borderRadius: radii.tile,
    },
    selected: { backgroundColor: colors.primaryTint },
  });
