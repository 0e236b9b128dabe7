/** Colours that are the same in both themes. */
const fixedColors = {
  primary: '#0063F8',
  onPrimary: '#FFFFFF',
  /** Text on an `onPrimary` fill. */
  primaryOnLight: '#0057DB',
  /** A chip on a `primary` fill. */
  primaryShade: '#004FC6',
  /** A track on a `primary` fill or on the camera preview. */
  translucentTrack: 'rgba(255, 255, 255, 0.22)',
  dangerFill: '#D3234B',
  chartHighlight: '#F59E0B',
  pro: '#F6C453',
  onPro: '#5C3A0A',
  gradient: '#2773EE',
  /** A card or control over the camera preview or a video. */
  overlay: 'rgba(10, 10, 11, 0.72)',
};

export const lightPalette = {
  ...fixedColors,
  page: '#F4F4F5',
  card: '#FFFFFF',
  inset: '#F0F0F2',
  border: '#E4E4E7',
  /** A track that is visible on the page, on its gradient and on a card. */
  strongTrack: 'rgba(24, 24, 27, 0.14)',
  /** The outline of an input, at 3:1 against `page` and `card`. */
  controlBorder: '#8A8A93',
  text: '#18181B',
  secondaryText: '#63636B',
  primaryText: '#0057DB',
  primaryTint: '#E6EFFE',
  success: '#047857',
  successTint: '#DDF6EA',
  warning: '#A84B06',
  warningTint: '#FFEFD9',
  danger: '#D3234B',
  dangerTint: '#FFF0F3',
  scrim: 'rgba(10, 10, 11, 0.4)',
};

export type ColorName = keyof typeof lightPalette;

/** An Eva theme. Plain data, so code without React can import it. */
export type Palette = Record<ColorName, string>;

export const darkPalette: Palette = {
  ...fixedColors,
  page: '#0A0A0B',
  card: '#161618',
  inset: '#222226',
  border: '#2E2E33',
  strongTrack: 'rgba(255, 255, 255, 0.18)',
  controlBorder: '#71717A',
  text: '#FAFAFA',
  secondaryText: '#A1A1AA',
  primaryText: '#8FB4FF',
  primaryTint: '#12233F',
  success: '#6EE7B7',
  successTint: '#0E2A20',
  warning: '#FDBA74',
  warningTint: '#33210E',
  danger: '#FA4169',
  dangerTint: '#2E1018',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export interface SegmentColors {
  fill: string;
  foreground: string;
}

/** Clockwise from the top, in both themes. */
export const WHEEL_COLORS: readonly SegmentColors[] = [
  { fill: '#0063F8', foreground: '#FFFFFF' },
  { fill: '#DCE9FF', foreground: '#00327C' },
  { fill: '#00327C', foreground: '#FFFFFF' },
  { fill: '#B5D0FF', foreground: '#00327C' },
  { fill: '#0B4BC2', foreground: '#FFFFFF' },
  { fill: '#EEF4FF', foreground: '#00327C' },
];

/** For a wheel on a `primary` fill, where a segment of that colour would be invisible. */
export const PANEL_WHEEL_COLORS: readonly SegmentColors[] = [
  { fill: '#00327C', foreground: '#FFFFFF' },
  { fill: '#FFFFFF', foreground: '#00327C' },
  { fill: '#0B4BC2', foreground: '#FFFFFF' },
  { fill: '#B5D0FF', foreground: '#00327C' },
  { fill: '#0B4BC2', foreground: '#FFFFFF' },
  { fill: '#DCE9FF', foreground: '#00327C' },
];
