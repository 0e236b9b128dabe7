import { createLogoSvg } from 'constants/logo';
import { radii } from 'constants/theme/layout';
import { darkPalette, lightPalette } from 'constants/theme/palette';
import { type ColorScheme, WIDGET_COLORS } from 'widgets/widgetColors';

/** A square image. `size` is in points on iOS and density-independent pixels on Android. */
export interface SvgImage {
  size: number;
  content: string;
}

const LOGO_VIEW_BOX_SIZE = 64;
const SPLASH_LOGO_SIZE = 112;

const { primary, onPrimary } = lightPalette;
const COLOR_LOGO = createLogoSvg(primary, onPrimary);

/** The bubble with transparent bars, which the system can tint. */
function createSilhouette(color: string): string {
  return `<mask id="logo">${createLogoSvg('white', 'black')}</mask>
    <rect width="64" height="64" fill="${color}" mask="url(#logo)"/>`;
}

function centerLogo(
  logo: string,
  logoSize: number,
  size: number,
  background = '',
): SvgImage {
  const offset = (size - logoSize) / 2;
  const transform = `translate(${offset} ${offset}) scale(${logoSize / LOGO_VIEW_BOX_SIZE})`;
  return {
    size,
    content: `${background}<g transform="${transform}">${logo}</g>`,
  };
}

function createIosIcon(logoColor: string, backgroundColor: string): SvgImage {
  const background = `<rect width="1024" height="1024" fill="${backgroundColor}"/>`;
  return centerLogo(createSilhouette(logoColor), 720, 1024, background);
}

function createWidgetPreview(colorScheme: ColorScheme): SvgImage {
  const colors = WIDGET_COLORS.small[colorScheme];
  const content = `<rect width="170" height="170" rx="${radii.panel}" fill="${colors.background}"/>
    <g transform="translate(134 16) scale(0.3125)">${createSilhouette(colors.logo)}</g>
    <g font-family="Plus Jakarta Sans" fill="${colors.text}">
      <text x="16" y="30" font-size="11" font-weight="600" letter-spacing="0.4" fill="${colors.secondaryText}">DAILY WORD</text>
      <text x="16" y="109" font-size="26" font-weight="700">cogent</text>
      <text x="16" y="131" font-size="13">Clear, logical and</text>
      <text x="16" y="150" font-size="13">convincing.</text>
    </g>`;
  return { size: 170, content };
}

export const IOS_IMAGES = {
  icon: createIosIcon(onPrimary, primary),
  // iOS draws the background of a dark icon, and colours a tinted one by its luminance.
  darkIcon: createIosIcon(darkPalette.gradient, 'none'),
  tintedIcon: createIosIcon('white', 'black'),
  splashLogo: centerLogo(COLOR_LOGO, SPLASH_LOGO_SIZE, SPLASH_LOGO_SIZE),
  widgetLogo: centerLogo(createSilhouette('white'), 20, 20),
};

export const ANDROID_IMAGES = {
  // A launcher can crop everything outside a circle of 66 dp.
  iconForeground: centerLogo(createSilhouette(onPrimary), 48, 108),
  legacyIcon: centerLogo(
    createSilhouette(onPrimary),
    30,
    48,
    `<rect x="2" y="2" width="44" height="44" rx="10" fill="${primary}"/>`,
  ),
  notificationIcon: centerLogo(createSilhouette('white'), 24, 24),
  splashLogo: centerLogo(COLOR_LOGO, SPLASH_LOGO_SIZE, 288),
  widgetPreview: createWidgetPreview('light'),
  darkWidgetPreview: createWidgetPreview('dark'),
};
