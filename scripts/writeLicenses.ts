import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

// Writes the list that Settings > About > Open-source licences shows.

const FONT_LICENSE_DIRECTORY = 'android/app/src/main/assets/licenses';
const OUTPUT_FILE = 'src/screens/about/licenses.json';

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** Joins hard-wrapped lines, so that the text wraps to the width of the screen. */
function readLicenseText(file: string): string {
  const paragraphs = readFileSync(file, 'utf8')
    .trim()
    .split(/\r?\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function describePackage(name: string) {
  const directory = path.join('node_modules', name);
  const license = readManifest(directory).license ?? 'See text';
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readLicenseText(path.join(directory, fileName))
    : `Published under the ${license} licence.`;
  return { name, license, text };
}

function describeFont(fileName: string) {
  const text = readLicenseText(path.join(FONT_LICENSE_DIRECTORY, fileName));
  return { name: path.parse(fileName).name, license: 'OFL-1.1', text };
}

const licenses = [
  ...readdirSync(FONT_LICENSE_DIRECTORY).map(describeFont),
  ...Object.keys(readManifest('.').dependencies ?? {}).map(describePackage),
];
writeFileSync(OUTPUT_FILE, `${JSON.stringify(licenses, null, 2)}\n`);
