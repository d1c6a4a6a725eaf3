import { findManifestErrors } from './findManifestErrors';

const RESOURCE_FILES = [
  { path: 'res/values/strings.xml', text: '<string name="app_name">Ninekey</string>' },
  { path: 'res/mipmap-anydpi/icon.xml', text: '<layer android:drawable="@android:color/black" />' },
];
const KOTLIN_FILES = [{ path: 'Lock.kt', text: 'package app.ninekey.launcher.lock\nclass Lock' }];

const findErrors = (text: string) => findManifestErrors([{ path: 'AndroidManifest.xml', text }, ...RESOURCE_FILES], KOTLIN_FILES);

test('accepts defined classes and resources', () => {
  expect(findErrors('<service android:icon="@mipmap/icon" android:name=".lock.Lock" android:label="@string/app_name" />')).toEqual([]);
});

test('reports a class in the wrong package', () => {
  expect(findErrors('<service android:name=".Lock" />')).toEqual([expect.stringContaining('app.ninekey.launcher.Lock')]);
});

test('reports an undefined resource', () => {
  expect(findErrors('<meta-data android:resource="@xml/rules" />')).toEqual([expect.stringContaining('@xml/rules')]);
});
