import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

import { createIconServer } from './iconServer.mjs';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const HOST = '127.0.0.1';

// `.web.js` selects the libraries' own web code. The app has no web variants of its modules.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

const WORKLET_SOURCE = /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;

/** Reanimated needs its Babel transform on the web too, in the app and in the libraries. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.(js|tsx?)$/, code: WORKLET_SOURCE },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: PROJECT_ROOT,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: JSON.stringify(result.map) } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
    'process.env.JEST_WORKER_ID': 'undefined',
  };

  return {
    root: import.meta.dirname,
    cacheDir: path.join(PROJECT_ROOT, 'node_modules/.vite'),
    define,
    plugins: [createWorkletsPlugin(), createIconServer()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: path.join(PROJECT_ROOT, 'build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4096,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
    server: { host: HOST },
    preview: { host: HOST },
  };
});
