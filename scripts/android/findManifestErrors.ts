import { APPLICATION_ID } from '../../src/constants/app';
import { listCaptures, type SourceFile } from './project';

/** Declared by a library's manifest, and overridden in the app's. */
const LIBRARY_CLASSES = ['app.notifee.core.ForegroundService'];

const COMPONENT_NAME_PATTERN = /<(?:application|activity|service|receiver|provider)\s[^>]*?android:name="([^"]+)"/g;
const RESOURCE_REFERENCE_PATTERN = /[">]@(\w+\/[\w.]+)/g;

/** Returns `type/name` for each resource that `file` defines. */
function listResourceIds(file: SourceFile): string[] {
  const [, type, name] = /^res\/([a-z]+)[^/]*\/(\w+)\./.exec(file.path) ?? [];
  if (!type) return [];
  if (type !== 'values') return [`${type}/${name}`];
  return [...file.text.matchAll(/<(\w+) name="([\w.]+)"/g)].map((match) => `${match[1]}/${match[2]}`);
}

function listClassNames(file: SourceFile): string[] {
  const packageName = /^package ([\w.]+)/.exec(file.text)?.[1];
  return listCaptures(file.text, /^class (\w+)/gm).map((name) => `${packageName}.${name}`);
}

/** Finds the classes that the manifest names, and the resources that any XML file names, that do not exist. */
export function findManifestErrors(xmlFiles: SourceFile[], kotlinFiles: SourceFile[]): string[] {
  const manifest = xmlFiles.find((file) => file.path === 'AndroidManifest.xml');
  if (!manifest) return ['AndroidManifest.xml does not exist'];

  const classNames = [...LIBRARY_CLASSES, ...kotlinFiles.flatMap(listClassNames)];
  const classErrors = listCaptures(manifest.text, COMPONENT_NAME_PATTERN)
    .map((name) => (name.startsWith('.') ? APPLICATION_ID + name : name))
    .filter((name) => !classNames.includes(name))
    .map((name) => `${manifest.path} names the undefined class ${name}`);

  const resourceIds = xmlFiles.flatMap(listResourceIds);
  const resourceErrors = xmlFiles.flatMap((file) =>
    listCaptures(file.text, RESOURCE_REFERENCE_PATTERN)
      .filter((id) => !resourceIds.includes(id))
      .map((id) => `${file.path} names the undefined resource @${id}`),
  );
  return [...classErrors, ...resourceErrors];
}
