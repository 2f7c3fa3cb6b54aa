import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listLinkedLibraries, PROJECT_ROOT } from './reactNativeCli';

const MANIFEST_FILE_NAME = /^AndroidManifest.*\.xml$/;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: tagName => tagName.startsWith('uses-permission'),
});

const appDirectory = path.join(PROJECT_ROOT, 'android/app');
const libraryDirectories = [
  path.join(PROJECT_ROOT, 'node_modules/react-native/ReactAndroid'),
  ...listLinkedLibraries().map(library => library.platforms.android!.sourceDir),
];

/** Returns the permission elements in the manifests that a Gradle module has for `buildType`. */
function readPermissionElements(moduleDirectory: string, buildType: string) {
  const sourceDirectory = path.join(moduleDirectory, 'src');
  return readdirSync(sourceDirectory)
    .filter(sourceSet => sourceSet === 'main' || sourceSet === buildType)
    .flatMap(sourceSet =>
      readdirSync(path.join(sourceDirectory, sourceSet))
        .filter(fileName => MANIFEST_FILE_NAME.test(fileName))
        .map(fileName => readFileSync(path.join(sourceDirectory, sourceSet, fileName))),
    )
    .map(xml => parser.parse(xml).manifest)
    .flatMap(manifest => [manifest['uses-permission'], manifest['uses-permission-sdk-23']])
    .flatMap(elements => elements ?? [])
    .map(element => ({
      name: element['android:name'].replace('android.permission.', ''),
      isRemoved: element['tools:node'] === 'remove',
    }));
}

function listRemovedPermissions(buildType: string): string[] {
  return readPermissionElements(appDirectory, buildType)
    .filter(element => element.isRemoved)
    .map(element => element.name);
}

/** Applies the manifest merger's rule: every module's permissions, less those the app removes. */
function listMergedPermissions(buildType: string): string[] {
  const removedNames = listRemovedPermissions(buildType);
  const declaredNames = [appDirectory, ...libraryDirectories]
    .flatMap(directory => readPermissionElements(directory, buildType))
    .map(element => element.name);
  return [...new Set(declaredNames)].filter(name => !removedNames.includes(name));
}

it('leaves a release build with only the vibration permission', () => {
  expect(listMergedPermissions('release')).toEqual(['VIBRATE']);
});

// The manifests of Maven dependencies cannot be read without Gradle.
it.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'removes %s from a release build, whichever dependency declares it',
  permissionName => {
    expect(listRemovedPermissions('release')).toContain(permissionName);
  },
);

it('lets a debug build reach Metro', () => {
  expect(listMergedPermissions('debug')).toContain('INTERNET');
});
