import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { browserOptions } from './browserOptions';
import { SCREENSHOT_DIRECTORY } from './captureVariants';

const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'sheets');
const IMAGE_PATH_PATTERN =
  /^(?<area>[^\\/]+)[\\/](?<state>.+)\.(?<variant>\w+)\.png$/;
const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

interface Image {
  label: string;
  filePath: string;
}

/** Returns the images of each sheet by its name, `<area>-<variant>-<page number>`. */
function groupImages(filter: RegExp): Map<string, Image[]> {
  const sheets = new Map<string, Image[]>();
  const imageCounts = new Map<string, number>();
  for (const relativePath of readdirSync(SCREENSHOT_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  }).sort()) {
    const filePath = path.join(SCREENSHOT_DIRECTORY, relativePath);
    const { area, state, variant } =
      IMAGE_PATH_PATTERN.exec(relativePath)?.groups ?? {};
    if (state && filter.test(`${area}/${state}`)) {
      const group = `${area}-${variant}`;
      const imageCount = (imageCounts.get(group) ?? 0) + 1;
      imageCounts.set(group, imageCount);
      const name = `${group}-${Math.ceil(imageCount / IMAGES_PER_SHEET)}`;
      sheets.set(name, [
        ...(sheets.get(name) ?? []),
        { label: state, filePath },
      ]);
    }
  }
  return sheets;
}

function createSheetHtml(images: Image[]): string {
  const figures = images.map(
    ({ label, filePath }) =>
      `<div>${label}<img srcset="data:image/png;base64,${readFileSync(filePath, 'base64')} 2x"></div>`,
  );
  return `
    <style>
      main {
        display: inline-grid;
        grid-template-columns: repeat(${Math.min(images.length, COLUMN_COUNT)}, max-content);
        gap: 12px;
        padding: 12px;
        background: #9a9ca5;
        font: bold 20px/32px sans-serif;
      }
      img { display: block; border-radius: 16px; }
    </style>
    <main>${figures.join('')}</main>`;
}

/** Arranges the screenshots whose `<area>/<state>` matches `filter` side by side, and returns the paths of the sheets. */
export async function writeContactSheets(filter: RegExp): Promise<string[]> {
  const browser = await chromium.launch(browserOptions.launchOptions);
  try {
    const page = await browser.newPage();
    const sheetPaths = [];
    for (const [name, images] of groupImages(filter)) {
      const sheetPath = path.join(SHEET_DIRECTORY, `${name}.png`);
      await page.setContent(createSheetHtml(images));
      await page.locator('main').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
    return sheetPaths;
  } finally {
    await browser.close();
  }
}
