import path from 'node:path';

import packageJson from '../../package.json';
import { findBindingErrors } from './findBindingErrors';
import { OUTPUT_DIRECTORY, readKotlinFiles, readSourceFiles, runPackageScript, type CheckResult, type SourceFile } from './project';

/** Runs the same two scripts as the React Native Gradle plugin, and returns the generated Java. */
function runCodegen(): SourceFile[] {
  const { name, jsSrcsDir, android } = packageJson.codegenConfig;
  const schemaPath = path.join(OUTPUT_DIRECTORY, 'schema.json');
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  runPackageScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', ['--platform', 'android', schemaPath, jsSrcsDir]);
  runPackageScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${codegenDirectory}`,
    `--libraryName=${name}`,
    `--javaPackageName=${android.javaPackageName}`,
  ]);
  return readSourceFiles(codegenDirectory, '.java');
}

export function checkNativeModules(): CheckResult {
  const specFiles = runCodegen().filter((file) => /(Spec|ManagerInterface)\.java$/.test(file.path));
  const errors = findBindingErrors(specFiles, readKotlinFiles());
  if (specFiles.length === 0) errors.push('Codegen generated no spec');
  return { summary: `${specFiles.length} generated specs`, errors };
}
