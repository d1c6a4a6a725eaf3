import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface CheckResult {
  summary: string;
  errors: string[];
}

export interface SourceFile {
  /** Relative to the directory that was read, with forward slashes. */
  path: string;
  text: string;
}

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const ANDROID_SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app/src/main');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/android-check');

export function readSourceFiles(directory: string, extension: string): SourceFile[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => ({
      path: filePath.replaceAll(path.sep, '/'),
      text: readFileSync(path.join(directory, filePath), 'utf8'),
    }));
}

export function readKotlinFiles(): SourceFile[] {
  return readSourceFiles(path.join(ANDROID_SOURCE_DIRECTORY, 'java'), '.kt');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

/** Runs a script of an installed package. Throws on a non-zero exit code. */
export function runPackageScript(scriptPath: string, args: string[]): void {
  execFileSync(process.execPath, [path.join(PROJECT_DIRECTORY, 'node_modules', scriptPath), ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
