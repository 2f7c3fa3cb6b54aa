import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createOutputDirectory, listLinkedLibraries, runReactNativeCli } from './reactNativeCli';

const EXPECTED_LIBRARY_NAMES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-documents/picker',
  '@react-native-vector-icons/material-design-icons',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-fs',
  'react-native-gesture-handler',
  'react-native-haptic-feedback',
  'react-native-keyboard-controller',
  'react-native-localize',
  'react-native-nitro-modules',
  'react-native-nitro-sqlite',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-worklets',
];

const libraries = listLinkedLibraries();

describe('autolinking', () => {
  it('links the expected libraries to the Android project', () => {
    const linked = libraries.filter(library => library.platforms.android?.packageInstance);

    expect(linked.map(library => library.name).sort()).toEqual(EXPECTED_LIBRARY_NAMES);
  });

  it('links the expected libraries to the iOS project', () => {
    const linked = libraries.filter(library => library.platforms.ios?.podspecPath);

    expect(linked.map(library => library.name).sort()).toEqual(EXPECTED_LIBRARY_NAMES);
  });
});

describe('codegen', () => {
  const specNames = libraries
    .map(({ root }) => JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8')))
    .filter(packageJson => packageJson.codegenConfig)
    .map(packageJson => packageJson.codegenConfig.name);

  it.each(['android', 'ios'])('generates the %s code of every library with a spec', platform => {
    const outputDirectory = createOutputDirectory(`codegen-${platform}`);

    runReactNativeCli('codegen', '--platform', platform, '--outputPath', outputDirectory);

    const fileNames = readdirSync(outputDirectory, { recursive: true }).join('\n');
    expect(specNames).not.toEqual([]);
    expect(specNames.filter(specName => !fileNames.includes(specName))).toEqual([]);
  });
});
