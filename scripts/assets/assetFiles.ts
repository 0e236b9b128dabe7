import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../backend/directories';
import type { SvgImage } from './images';

/** `filePath` is relative to the repository root. */
export function writeAsset(filePath: string, content: string | Buffer): void {
  const absolutePath = path.join(ROOT_DIRECTORY, filePath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, content);
}

export function writePng(
  filePath: string,
  { size, content }: SvgImage,
  scale: number,
): void {
  const png = execFileSync('rsvg-convert', ['--zoom', String(scale)], {
    input: `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${content}</svg>`,
    env: {
      ...process.env,
      FONTCONFIG_FILE: path.join(__dirname, 'fonts.conf'),
      PANGOCAIRO_BACKEND: 'fontconfig',
    },
  });
  writeAsset(filePath, png);
}
