import { StyleSheet, View } from 'react-native';

import { radii } from 'constants/theme/layout';
import { SURFACE_TONES, type SurfaceTone } from 'constants/theme/tones';
import { useColors } from 'hooks/useTheme';

import { Icon, type IconComponent } from './Icon';

const ICON_SIZE_RATIO = 0.46;

interface IconTileProps {
  icon: IconComponent;
  tone?: SurfaceTone;
  size?: number;
  isRound?: boolean;
  isFilled?: boolean;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 44,
  isRound = false,
  isFilled,
}: IconTileProps) {
  const colors = useColors();
  const { fill, textTone } = SURFACE_TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      <Icon
        icon={icon}
        tone={textTone}
        size={Math.round(size * ICON_SIZE_RATIO)}
        isFilled={isFilled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  round: { borderRadius: radii.pill },
});
