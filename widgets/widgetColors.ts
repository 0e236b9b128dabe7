import {
  darkPalette,
  lightPalette,
  type Palette,
} from 'constants/theme/palette';

export type ColorScheme = 'light' | 'dark';

type ColorRole = 'background' | 'text' | 'secondaryText' | 'logo';
export type WidgetColors = Record<ColorRole, `#${string}`>;

function getCardColors(palette: Palette): Record<ColorRole, string> {
  return {
    background: palette.card,
    text: palette.text,
    secondaryText: palette.secondaryText,
    logo: palette.primaryText,
  };
}

/** `npm run generate:assets` copies these into the asset catalogue of the iOS widget. */
export const WIDGET_COLORS = {
  small: {
    light: {
      background: lightPalette.primary,
      text: lightPalette.onPrimary,
      secondaryText: lightPalette.onPrimary,
      logo: lightPalette.onPrimary,
    },
    dark: {
      background: darkPalette.primaryTint,
      text: darkPalette.text,
      secondaryText: darkPalette.primaryText,
      logo: darkPalette.primaryText,
    },
  },
  medium: {
    light: getCardColors(lightPalette),
    dark: getCardColors(darkPalette),
  },
} as Record<'small' | 'medium', Record<ColorScheme, WidgetColors>>;
