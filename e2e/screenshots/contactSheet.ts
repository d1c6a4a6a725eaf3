import type { Browser } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { DISPLAY_SIZES, type DisplaySize } from '../../dev/phone/display';

const MAX_IMAGE_HEIGHT = DISPLAY_SIZES.phone.height;
const MAX_SHEET_IMAGE_WIDTH = 5 * DISPLAY_SIZES.phone.width;

const SHEET_STYLE = `
  body { margin: 0; width: max-content; display: flex; gap: 20px; padding: 20px;
    background: #33363b; color: #eef1f4; font: 17px sans-serif; }
  figure { margin: 0; display: grid; gap: 10px; align-content: start; text-align: center; }
  img { border-radius: 24px; }
  figcaption { contain: inline-size; }`;

export interface Screenshot {
  filePath: string;
  caption: string;
  size: DisplaySize;
}

function getImageWidth({ size }: Screenshot): number {
  return size.width * Math.min(1, MAX_IMAGE_HEIGHT / size.height);
}

/** Splits `screenshots` into sheets as wide as five phones. */
export function groupIntoSheets(screenshots: readonly Screenshot[]): Screenshot[][] {
  const sheets: Screenshot[][] = [];
  let remainingWidth = 0;
  for (const screenshot of screenshots) {
    if (getImageWidth(screenshot) > remainingWidth) {
      sheets.push([]);
      remainingWidth = MAX_SHEET_IMAGE_WIDTH;
    }
    sheets.at(-1)?.push(screenshot);
    remainingWidth -= getImageWidth(screenshot);
  }
  return sheets;
}

export async function writeContactSheet(
  browser: Browser,
  screenshots: readonly Screenshot[],
  filePath: string,
): Promise<void> {
  const figures = screenshots.map((screenshot) => {
    const source = `data:image/png;base64,${readFileSync(screenshot.filePath, 'base64')}`;
    const image = `<img width="${getImageWidth(screenshot)}" src="${source}">`;
    return `<figure>${image}<figcaption>${screenshot.caption}</figcaption></figure>`;
  });
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`);
  await page.locator('body').screenshot({ path: filePath });
  await page.close();
}
