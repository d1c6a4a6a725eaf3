import type { Browser } from '@playwright/test';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { groupIntoSheets, writeContactSheet, type Screenshot } from './screenshots/contactSheet';
import { VARIANTS, type Variant } from './screenshots/variants';
import { launchChromium } from './support/chromium';
import { collectErrors, openPreview, readScenarioNames } from './support/previewPage';
import { startPreviewServer } from './support/previewServer';

const CONCURRENT_PAGE_COUNT = 2;
const SHEET_FILE_NAME = /^sheet-\d+\.png$/;

const { values: options, positionals: scenarioPatterns } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: 'dark' },
    output: { type: 'string', default: 'screenshots' },
    scale: { type: 'string', default: '1' },
  },
});

interface Capture {
  scenario: string;
  variantName: string;
  variant: Variant;
}

/** A pattern is a name in which `*` matches any text. */
function selectNames(names: readonly string[], patterns: readonly string[]): string[] {
  const selected = patterns.flatMap((pattern) => {
    const expression = new RegExp(`^${pattern.replaceAll('*', '.*')}$`);
    const matches = names.filter((name) => expression.test(name));
    if (matches.length === 0) throw new Error(`"${pattern}" matches none of: ${names.join(', ')}`);
    return matches;
  });
  return [...new Set(selected)];
}

/** Resolves null for the `landscape` variant of a screen that stays in portrait. */
async function captureScreenshot(
  browser: Browser,
  baseURL: string,
  { scenario, variantName, variant: { size, query } }: Capture,
): Promise<Screenshot | null> {
  const deviceScaleFactor = Number(options.scale);
  const page = await browser.newPage({
    baseURL,
    viewport: size,
    deviceScaleFactor,
    hasTouch: true,
  });
  const errors = collectErrors(page);
  const caption = `${scenario} (${variantName})`;
  try {
    await openPreview(page, { scenario, frameless: '', ...query });
    const flags = await page.evaluate(() => window.phone.window.getFlags());
    if (variantName === 'landscape' && !flags.isLandscapeAllowed) return null;

    const filePath = path.join(options.output, `${scenario}.${variantName}.png`);
    await page.screenshot({ path: filePath });
    return { filePath, caption, size };
  } catch (error) {
    errors.push(String(error));
    return null;
  } finally {
    await page.close();
    errors.forEach((error) => console.error(`${caption}: ${error}`));
    if (errors.length > 0) process.exitCode = 1;
  }
}

async function captureScreenshots(browser: Browser, baseURL: string, captures: readonly Capture[]) {
  const screenshots: (Screenshot | null)[] = [];
  const queue = captures.entries();
  const drainQueue = async () => {
    for (const [index, capture] of queue) {
      screenshots[index] = await captureScreenshot(browser, baseURL, capture);
    }
  };
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, drainQueue));
  return screenshots.filter((screenshot) => screenshot !== null);
}

async function writeContactSheets(browser: Browser, screenshots: readonly Screenshot[]) {
  readdirSync(options.output)
    .filter((fileName) => SHEET_FILE_NAME.test(fileName))
    .forEach((fileName) => rmSync(path.join(options.output, fileName)));

  for (const [index, sheet] of groupIntoSheets(screenshots).entries()) {
    const filePath = path.join(options.output, `sheet-${String(index + 1).padStart(2, '0')}.png`);
    await writeContactSheet(browser, sheet, filePath);
    console.log(`${filePath}: ${sheet.map(({ caption }) => caption).join(', ')}`);
  }
}

async function main(): Promise<void> {
  const variantPatterns = options.variants === 'all' ? ['*'] : options.variants.split(',');
  const variantNames = selectNames(Object.keys(VARIANTS), variantPatterns);
  const variants = Object.entries(VARIANTS).filter(([name]) => variantNames.includes(name));
  mkdirSync(options.output, { recursive: true });

  const server = await startPreviewServer();
  const browser = await launchChromium();
  try {
    const scenarios = selectNames(
      await readScenarioNames(browser, server.url),
      scenarioPatterns.length > 0 ? scenarioPatterns : ['*'],
    );
    const captures = scenarios.flatMap((scenario) =>
      variants.map(([variantName, variant]) => ({ scenario, variantName, variant })),
    );
    await writeContactSheets(browser, await captureScreenshots(browser, server.url, captures));
  } finally {
    await browser.close();
    await server.close();
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
