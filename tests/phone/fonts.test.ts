import fontkit from '@pdf-lib/fontkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, readProjectFile } from './reactNativeCli';

const FONT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/fonts');
const fontFileNames = readdirSync(FONT_DIRECTORY).filter(fileName => fileName.endsWith('.ttf'));

// Android finds a font by its file name and iOS by its PostScript name.
it.each(fontFileNames)('names %s after its PostScript name', fileName => {
  const font = fontkit.create(readFileSync(path.join(FONT_DIRECTORY, fileName)));

  expect(`${font.postscriptName}.ttf`).toBe(fileName);
});

it.each(fontFileNames)('copies %s into the iOS app', fileName => {
  expect(readProjectFile('ios/Ripwise.xcodeproj/project.pbxproj')).toContain(
    `/* ${fileName} in Resources */,`,
  );
});

it.each([...fontFileNames, 'MaterialDesignIcons.ttf'])('registers %s with iOS', fileName => {
  expect(readProjectFile('ios/Ripwise/Info.plist')).toContain(`<string>${fileName}</string>`);
});
