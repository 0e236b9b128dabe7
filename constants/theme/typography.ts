import { Platform, StyleSheet } from 'react-native';

/** iOS uses the system font. Android selects a bundled font by file name, not by `fontWeight`. */
function selectFont(
  fontWeight: '400' | '500' | '600' | '700',
  fileName: string,
) {
  return Platform.OS === 'ios' ? { fontWeight } : { fontFamily: fileName };
}

/** Valid as a text style and as the props of SVG text. */
export const fonts = {
  regular: selectFont('400', 'PlusJakartaSans-Regular'),
  medium: selectFont('500', 'PlusJakartaSans-Medium'),
  semibold: selectFont('600', 'PlusJakartaSans-SemiBold'),
  bold: selectFont('700', 'PlusJakartaSans-Bold'),
};

export type FontWeight = keyof typeof fonts;

export const typography = StyleSheet.create({
  display: { ...fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { ...fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { ...fonts.semibold, fontSize: 17, lineHeight: 23 },
  bodyLarge: { ...fonts.regular, fontSize: 17, lineHeight: 26 },
  button: { ...fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  micro: { ...fonts.medium, fontSize: 11, lineHeight: 14 },
  label: {
    ...fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  figure: {
    ...fonts.bold,
    fontSize: 34,
    lineHeight: 38,
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
});

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** For `display`, `title` and `figure`, whose words must fit a 320-point screen. */
export const MAX_LARGE_TEXT_FONT_SCALE = 1.5;
/** For a row of labels that cannot wrap, such as the tab bar, on a 320-point screen. */
export const MAX_SINGLE_ROW_FONT_SCALE = 1.3;
