import { StyleSheet } from 'react-native';

import { typography } from 'constants/theme/typography';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text, type TextProps } from './Text';

interface IconTextProps extends Omit<TextProps, 'align' | 'style'> {
  icon: IconComponent;
  isCentered?: boolean;
}

/** Text after an icon of matching size and tone. */
export function IconText({
  icon,
  variant = 'body',
  tone,
  isCentered = false,
  ...textProps
}: IconTextProps) {
  return (
    <Row justify={isCentered ? 'center' : 'flex-start'}>
      <Icon icon={icon} size={typography[variant].fontSize + 2} tone={tone} />
      <Text variant={variant} tone={tone} style={styles.text} {...textProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
