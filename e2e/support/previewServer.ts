import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const VITE_CONFIG_FILE = path.resolve(__dirname, '../../dev/vite.config.mts');

interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/**
 * Serves a production build of the preview. By default it takes a free port and a temporary build
 * directory, so that runs do not collide. `PREVIEW_URL` selects a server that is already running.
 */
export async function startPreviewServer(): Promise<PreviewServer> {
  const { PREVIEW_URL, PREVIEW_PORT, PREVIEW_BUILD_DIRECTORY } = process.env;
  if (PREVIEW_URL) return { url: PREVIEW_URL, close: async () => {} };

  const outDir = PREVIEW_BUILD_DIRECTORY
    ? path.resolve(PREVIEW_BUILD_DIRECTORY)
    : mkdtempSync(path.join(tmpdir(), 'ninekey-preview-'));
  const config = { configFile: VITE_CONFIG_FILE, logLevel: 'warn', build: { outDir } } as const;
  const vite = await import('vite');
  await vite.build(config);
  const port = Number(PREVIEW_PORT ?? 0);
  const server = await vite.preview({ ...config, preview: { port, strictPort: true } });

  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error(`The preview server has no local URL for port ${port}`);
  return {
    url,
    async close() {
      await server.close();
      if (!PREVIEW_BUILD_DIRECTORY) rmSync(outDir, { recursive: true });
    },
  };
}
