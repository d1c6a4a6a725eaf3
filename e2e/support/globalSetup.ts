import { launchChromium } from './chromium';
import { readScenarioNames } from './previewPage';
import { startPreviewServer } from './previewServer';

/** Runs before the spec files are loaded. The workers inherit the environment variables. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  const server = await startPreviewServer();
  const browser = await launchChromium();
  try {
    process.env.PREVIEW_URL = server.url;
    process.env.PREVIEW_SCENARIO_NAMES = (await readScenarioNames(browser, server.url)).join();
  } catch (error) {
    await server.close();
    throw error;
  } finally {
    await browser.close();
  }
  return server.close;
}
