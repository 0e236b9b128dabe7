// Regenerates the icons, splash logo, widget preview and native colours from the logo and
// the palette in constants/. Requires rsvg-convert.
import { writeAndroidAssets } from './writeAndroidAssets';
import { writeIosAssets } from './writeIosAssets';

writeAndroidAssets();
writeIosAssets();
