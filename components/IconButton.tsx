import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from 'constants/theme/layout';
import type { SurfaceTone } from 'constants/theme/tones';

import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  /** Draws a circle of this tone and of diameter `size` behind the icon. */
  tone?: SurfaceTone;
  size?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  size,
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      {tone ? (
        <IconTile
          icon={icon}
          tone={tone}
          size={size}
          isFilled={isFilled}
          isRound
        />
      ) : (
        <Icon icon={icon} size={24} isFilled={isFilled} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
