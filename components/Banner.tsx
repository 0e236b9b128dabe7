import { StyleSheet, View } from 'react-native';

import { radii, spacing } from 'constants/theme/layout';
import { SURFACE_TONES, type SurfaceTone } from 'constants/theme/tones';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { useColors } from 'hooks/useTheme';

import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconComponent;
  title: string;
  body?: string;
  tone?: SurfaceTone;
  action?: { label: string; onPress: () => void };
}

/** An inline notice, which the screen reader announces when it appears. */
export function Banner({
  icon,
  title,
  body,
  tone = 'primary',
  action,
}: BannerProps) {
  const colors = useColors();
  const { fill, textTone } = SURFACE_TONES[tone];
  const borderColor = colors[tone === 'card' ? 'border' : fill];
  useAnnouncement(title);

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[fill], borderColor }]}
    >
      <View style={styles.icon}>
        <Icon icon={icon} tone={textTone} />
      </View>
      <View style={styles.content}>
        <View accessible role="alert">
          <Text weight="semibold" tone={textTone}>
            {title}
          </Text>
          {body !== undefined && (
            <Text variant="caption" tone={textTone}>
              {body}
            </Text>
          )}
        </View>
        {action && (
          <Button variant="text" isCompact style={styles.action} {...action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  // Centres the icon on the first line of the title.
  icon: { paddingTop: 1 },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
