import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import {
  darkPalette,
  lightPalette,
  PANEL_WHEEL_COLORS,
  WHEEL_COLORS,
} from './palette';
import { SURFACE_TONES, TEXT_TONES } from './tones';

extend([a11yPlugin]);

const TEXT_COLORS = [
  'text',
  'secondaryText',
  'primaryText',
  'success',
  'warning',
  'danger',
];

function calculateContrast(foreground, background) {
  return colord(foreground).contrast(background);
}

// `gradientTop` is `gradient` at 13% over `page`.
describe.each([
  { name: 'light', palette: lightPalette, gradientTop: '#D9E3F4' },
  { name: 'dark', palette: darkPalette, gradientTop: '#0E1829' },
])('$name palette', ({ palette, gradientTop }) => {
  it.each(TEXT_COLORS)('has 4.5:1 contrast for %s on the page', color => {
    expect(
      calculateContrast(palette[color], palette.page),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TEXT_COLORS)('has 4.5:1 contrast for %s on a card', color => {
    expect(
      calculateContrast(palette[color], palette.card),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['secondaryText', 'primaryText'])(
    'has 4.5:1 contrast for %s at the top of the gradient',
    color => {
      expect(
        calculateContrast(palette[color], gradientTop),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('has 4.5:1 contrast for secondaryText on an inset', () => {
    expect(
      calculateContrast(palette.secondaryText, palette.inset),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.keys(SURFACE_TONES))(
    'has 4.5:1 contrast for the text of the %s surface',
    tone => {
      const { fill, textTone } = SURFACE_TONES[tone];

      expect(
        calculateContrast(palette[TEXT_TONES[textTone]], palette[fill]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(['page', 'card'])(
    'has 3:1 contrast for the outline of an input on the %s',
    background => {
      expect(
        calculateContrast(palette.controlBorder, palette[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});

it.each([...WHEEL_COLORS, ...PANEL_WHEEL_COLORS])(
  'has 4.5:1 contrast on the wheel segment $fill',
  ({ fill, foreground }) => {
    expect(calculateContrast(foreground, fill)).toBeGreaterThanOrEqual(4.5);
  },
);
