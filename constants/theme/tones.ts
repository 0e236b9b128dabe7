import type { ColorName } from './palette';

/** The colour of text and icons in each tone. After a change, run `npm run postinstall`. */
export const TEXT_TONES = {
  basic: 'text',
  secondary: 'secondaryText',
  primary: 'primaryText',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  onPrimary: 'onPrimary',
  onLight: 'primaryOnLight',
  onPro: 'onPro',
} as const satisfies Record<string, ColorName>;

export type TextTone = keyof typeof TEXT_TONES;

/** Each fill of a chip, tile or banner, with the text tone that is legible on it. */
export const SURFACE_TONES = {
  neutral: { fill: 'inset', textTone: 'basic' },
  neutralStrong: { fill: 'border', textTone: 'basic' },
  card: { fill: 'card', textTone: 'primary' },
  primary: { fill: 'primaryTint', textTone: 'primary' },
  solid: { fill: 'primary', textTone: 'onPrimary' },
  success: { fill: 'successTint', textTone: 'success' },
  warning: { fill: 'warningTint', textTone: 'warning' },
  danger: { fill: 'dangerTint', textTone: 'danger' },
  pro: { fill: 'pro', textTone: 'onPro' },
  onPrimary: { fill: 'onPrimary', textTone: 'onLight' },
  primaryShade: { fill: 'primaryShade', textTone: 'onPrimary' },
  overlay: { fill: 'overlay', textTone: 'onPrimary' },
} as const satisfies Record<string, { fill: ColorName; textTone: TextTone }>;

export type SurfaceTone = keyof typeof SURFACE_TONES;
