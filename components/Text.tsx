import { Text as EvaText } from '@ui-kitten/components';
import type { TextProps as NativeTextProps } from 'react-native';

import type { TextTone } from 'constants/theme/tones';
import {
  fonts,
  type FontWeight,
  MAX_FONT_SCALE,
  MAX_LARGE_TEXT_FONT_SCALE,
  type TextVariant,
  typography,
} from 'constants/theme/typography';

const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'figure'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'basic',
  weight,
  align,
  style,
  ...textProps
}: TextProps) {
  return (
    <EvaText
      status={tone}
      // Both strategies avoid a last line of one word.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant)
          ? MAX_LARGE_TEXT_FONT_SCALE
          : MAX_FONT_SCALE
      }
      style={[
        typography[variant],
        weight && fonts[weight],
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
