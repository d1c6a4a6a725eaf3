import { statSync } from 'node:fs';

import type { CheckResult } from './project';
import { BYTECODE_PATH, compileBytecode, createBundle, listBundledSources } from './releaseBundle';

const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(benchmarks|dev|e2e|scripts|test)\/|^src\/.*\.(test|fake)\.tsx?$/;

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
