import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY, runPackageScript, type CheckResult } from './project';

const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(benchmarks|dev|e2e|scripts|test)\/|^src\/.*\.(test|fake)\.tsx?$/;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'index.android.bundle');
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;

/** Uses the options that the React Native Gradle plugin passes for a release with Hermes. */
function createBundle(): void {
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

function compileBytecode(): void {
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
  );
  // The flags equal hermesFlags in android/app/build.gradle.
  const args = ['-emit-binary', '-O', '-output-source-map', '-w', '-out', BYTECODE_PATH, BUNDLE_PATH];
  execFileSync(hermescPath, args, { stdio: 'inherit' });
}

function listBundledSources(): string[] {
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')) as { sources: string[] };
  return sources.map((source) => source.replace(PROJECT_DIRECTORY, '').replaceAll('\\', '/').replace(/^\//, ''));
}

export function checkReleaseBundle(): CheckResult {
  createBundle();
  compileBytecode();
  const sources = listBundledSources();
  const bytecodeBytes = statSync(BYTECODE_PATH).size;

  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The bundle contains the development file ${source}`);
  if (!sources.includes('index.ts')) errors.push('The source map has no project-relative path index.ts');
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`The bytecode is ${bytecodeBytes} bytes, above the limit of ${MAX_BYTECODE_BYTES}`);
  }
  return { summary: `${sources.length} modules, ${(bytecodeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`, errors };
}
