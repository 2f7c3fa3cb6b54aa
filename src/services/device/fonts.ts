import { Platform } from 'react-native';
import { MainBundlePath, readFile, readFileAssets } from 'react-native-fs';
import { FONT_FILE_NAMES } from '../fontFileNames';
import type { FontWeight } from '../types';

export function loadFont(weight: FontWeight): Promise<string> {
  const fileName = FONT_FILE_NAMES[weight];
  return Platform.OS === 'android'
    ? readFileAssets(`fonts/${fileName}`, 'base64')
    : readFile(`${MainBundlePath}/${fileName}`, 'base64');
}
