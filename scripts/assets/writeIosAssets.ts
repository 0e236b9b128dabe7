import { darkPalette, lightPalette } from 'constants/theme/palette';
import {
  type ColorScheme,
  WIDGET_COLORS,
  type WidgetColors,
} from 'widgets/widgetColors';

import { writeAsset, writePng } from './assetFiles';
import { IOS_IMAGES, type SvgImage } from './images';

const APP_CATALOGUE = 'ios/Spoke/Images.xcassets';
const WIDGET_CATALOGUE = 'ios/SpokeWidget/Assets.xcassets';

const DARK_APPEARANCE = [{ appearance: 'luminosity', value: 'dark' }];
const TINTED_APPEARANCE = [{ appearance: 'luminosity', value: 'tinted' }];

function writeContents(directory: string, contents: object = {}): void {
  const info = { author: 'xcode', version: 1 };
  writeAsset(
    `${directory}/Contents.json`,
    `${JSON.stringify({ ...contents, info }, null, 2)}\n`,
  );
}

function writeAppIcon(): void {
  const directory = `${APP_CATALOGUE}/AppIcon.appiconset`;
  const variants = [
    { filename: 'light.png', image: IOS_IMAGES.icon },
    {
      filename: 'dark.png',
      image: IOS_IMAGES.darkIcon,
      appearances: DARK_APPEARANCE,
    },
    {
      filename: 'tinted.png',
      image: IOS_IMAGES.tintedIcon,
      appearances: TINTED_APPEARANCE,
    },
  ];
  const images = variants.map(({ appearances, filename, image }) => {
    writePng(`${directory}/${filename}`, image, 1);
    return {
      appearances,
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: '1024x1024',
    };
  });
  writeContents(directory, { images });
}

function writeImageSet(assetPath: string, image: SvgImage): void {
  const directory = `${assetPath}.imageset`;
  const images = [2, 3].map(scale => {
    const filename = `image@${scale}x.png`;
    writePng(`${directory}/${filename}`, image, scale);
    return { filename, idiom: 'universal', scale: `${scale}x` };
  });
  writeContents(directory, { images });
}

function encodeColor(hexColor: string) {
  const components = {
    alpha: '1.000',
    red: `0x${hexColor.slice(1, 3)}`,
    green: `0x${hexColor.slice(3, 5)}`,
    blue: `0x${hexColor.slice(5, 7)}`,
  };
  return { color: { 'color-space': 'srgb', components }, idiom: 'universal' };
}

function writeColorSet(assetPath: string, light: string, dark: string): void {
  writeContents(`${assetPath}.colorset`, {
    colors: [
      encodeColor(light),
      { appearances: DARK_APPEARANCE, ...encodeColor(dark) },
    ],
  });
}

function writeWidgetColors(
  familyName: string,
  { light, dark }: Record<ColorScheme, WidgetColors>,
): void {
  const prefix = `${WIDGET_CATALOGUE}/${familyName}`;
  writeColorSet(`${prefix}Background`, light.background, dark.background);
  writeColorSet(`${prefix}Logo`, light.logo, dark.logo);
  writeColorSet(
    `${prefix}SecondaryText`,
    light.secondaryText,
    dark.secondaryText,
  );
  writeColorSet(`${prefix}Text`, light.text, dark.text);
}

export function writeIosAssets(): void {
  writeContents(APP_CATALOGUE);
  writeAppIcon();
  writeImageSet(`${APP_CATALOGUE}/SplashLogo`, IOS_IMAGES.splashLogo);
  writeColorSet(`${APP_CATALOGUE}/Page`, lightPalette.page, darkPalette.page);
  writeColorSet(
    `${APP_CATALOGUE}/AccentColor`,
    lightPalette.primaryText,
    darkPalette.primaryText,
  );

  writeContents(WIDGET_CATALOGUE);
  writeImageSet(`${WIDGET_CATALOGUE}/Logo`, IOS_IMAGES.widgetLogo);
  writeWidgetColors('Small', WIDGET_COLORS.small);
  writeWidgetColors('Medium', WIDGET_COLORS.medium);
}
