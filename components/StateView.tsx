import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import type { SurfaceTone } from 'constants/theme/tones';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { useThemedStyles } from 'hooks/useTheme';

import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StateViewProps {
  icon?: IconComponent;
  tone?: SurfaceTone;
  /** An alternative to `icon`, such as a spinner or a progress ring. */
  illustration?: ReactNode;
  title: string;
  body?: string;
  /** Full-width content below the text. */
  children?: ReactNode;
}

/** An empty, loading or error state, centred in the available space. Its actions go in the screen's footer. */
export function StateView({
  icon,
  tone = 'primary',
  illustration,
  title,
  body,
  children,
}: StateViewProps) {
  const styles = useThemedStyles(createStyles);
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {icon ? (
          <View style={styles.iconRim}>
            <IconTile icon={icon} tone={tone} size={88} isRound />
          </View>
        ) : (
          illustration
        )}
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {body !== undefined && (
          <Text tone="secondary" align="center">
            {body}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.xl,
      paddingVertical: spacing.xl,
    },
    illustration: { alignItems: 'center' },
    iconRim: {
      padding: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.card,
    },
    texts: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  });
