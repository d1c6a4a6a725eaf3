import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findStartupErrors, type StartupTrace } from './findStartupErrors';
import { runPackageScript, type CheckResult } from './project';
import { STARTUP_TRACE_PATH } from './releaseBundle';

/** Requires the bundle that `checkReleaseBundle` writes. */
export function checkStartup(): CheckResult {
  runPackageScript('tsx/dist/cli.mjs', [path.join(__dirname, 'traceStartup.ts')]);
  const trace = JSON.parse(readFileSync(STARTUP_TRACE_PATH, 'utf8')) as StartupTrace;
  return {
    summary: `${trace.evaluatedSources.length} modules evaluated before the first frame`,
    errors: findStartupErrors(trace),
  };
}
