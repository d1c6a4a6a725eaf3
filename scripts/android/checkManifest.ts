import { findManifestErrors } from './findManifestErrors';
import { ANDROID_SOURCE_DIRECTORY, readKotlinFiles, readSourceFiles, type CheckResult } from './project';

export function checkManifest(): CheckResult {
  const xmlFiles = readSourceFiles(ANDROID_SOURCE_DIRECTORY, '.xml');
  return { summary: `${xmlFiles.length} XML files`, errors: findManifestErrors(xmlFiles, readKotlinFiles()) };
}
