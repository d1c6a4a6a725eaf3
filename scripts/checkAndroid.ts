// Checks the parts of the Android build that need no Android SDK.
import { mkdirSync, rmSync } from 'node:fs';

import { checkManifest } from './android/checkManifest';
import { checkNativeModules } from './android/checkNativeModules';
import { checkReleaseBundle } from './android/checkReleaseBundle';
import { checkStartup } from './android/checkStartup';
import { OUTPUT_DIRECTORY, type CheckResult } from './android/project';

const CHECKS: Record<string, () => CheckResult> = {
  'Manifest and resources': checkManifest,
  'Codegen and Kotlin': checkNativeModules,
  'Release bundle': checkReleaseBundle,
  Startup: checkStartup,
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [title, runCheck] of Object.entries(CHECKS)) {
  const { summary, errors } = runCheck();
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${title}: ${summary}`);
  for (const error of errors) console.error(`  ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}
