import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from 'constants/theme/layout';
import type { TextTone } from 'constants/theme/tones';
import { useIsNarrowLayout } from 'hooks/useIsNarrowLayout';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends Omit<ViewProps, 'children'> {
  title: string;
  subtitle?: string;
  /** Shown after the title, or below it when the two do not fit on one line. */
  value?: string;
  /** The tone of `title` and `icon`. */
  tone?: TextTone;
  icon?: IconComponent;
  leading?: ReactNode;
  /** A chip after the texts, or below them with very large text. */
  badge?: ReactNode;
  /** Defaults to a chevron when the row is pressable and has no badge; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  tone,
  icon,
  leading,
  onPress,
  badge,
  trailing = onPress && !badge && (
    <Icon icon={ChevronRight} size={18} tone="secondary" />
  ),
  style,
  ...viewProps
}: ListRowProps) {
  const isNarrowLayout = useIsNarrowLayout();
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            weight={subtitle === undefined ? 'medium' : 'semibold'}
            tone={tone}
            style={styles.shrinking}
          >
            {title}
          </Text>
          {value !== undefined && (
            <Text tone="secondary" style={styles.shrinking}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
        {isNarrowLayout && badge && (
          <View style={styles.stackedBadge}>{badge}</View>
        )}
      </View>
      {!isNarrowLayout && badge}
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...viewProps}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...viewProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
  stackedBadge: { marginTop: spacing.xs },
});
