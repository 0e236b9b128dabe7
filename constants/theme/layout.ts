/** `md` is the gap between cards; `lg` is the screen gutter and the card padding. */
export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
} as const;

export const radii = { tile: 12, card: 16, panel: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const ICON_STROKE_WIDTH = 2.25;
