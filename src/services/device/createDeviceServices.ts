import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { nanoid } from '@reduxjs/toolkit';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import type { Services } from '../types';
import { createDatabaseOpener } from './database';
import { pickFile } from './filePicker';
import { getLocale } from './locale';
import { shareFile } from './share';
import { startSolver } from './solverThread';

export function createDeviceServices(): Services {
  return {
    openDatabase: createDatabaseOpener(),
    settingsStorage: createAsyncStorage('settings'),
    locale: getLocale(),
    pickFile,
    shareFile,
    readClipboard: () => Clipboard.getString(),
    startSolver,
    triggerHapticTap: () => HapticFeedback.trigger('impactMedium'),
    setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    applyColorScheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    getCurrentDate: () => new Date(),
    createId: () => nanoid(),
  };
}
