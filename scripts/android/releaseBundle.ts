import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY, runPackageScript } from './project';

/** Equal to `hermesFlags` in android/app/build.gradle. */
const HERMES_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'index.android.bundle');
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
export const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;
export const STARTUP_TRACE_PATH = path.join(OUTPUT_DIRECTORY, 'startup.json');

/** Uses the options that the React Native Gradle plugin passes for a release with Hermes. */
export function createBundle(): void {
  runPackageScript('expo/bin/cli', [
    'export:embed',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.ts',
    '--max-workers=2',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, 'assets')}`,
  ]);
}

export function compileBytecode(): void {
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
  );
  const args = ['-emit-binary', ...HERMES_FLAGS, '-w', '-out', BYTECODE_PATH, BUNDLE_PATH];
  execFileSync(hermescPath, args, { stdio: 'inherit' });
}

export function listBundledSources(): string[] {
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')) as { sources: string[] };
  return sources.map((source) => source.replace(PROJECT_DIRECTORY, '').replaceAll('\\', '/').replace(/^\//, ''));
}

