import type { Services } from '../../src/services/types';
import { openDatabase } from './database';
import { pickFile } from './filePicker';
import { getLocale } from './locale';
import { settingsStorage } from './settingsStorage';
import { shareFile } from './share';
import { startSolver } from './solver';

export function createBrowserServices(): Services {
  return {
    openDatabase,
    settingsStorage,
    locale: getLocale(),
    pickFile,
    shareFile,
    readClipboard: () => navigator.clipboard.readText(),
    startSolver,
    triggerHapticTap() {},
    setKeepAwake() {},
    hideSplashScreen() {},
    applyColorScheme() {},
    getCurrentDate: () => new Date(),
    createId: () => crypto.randomUUID(),
  };
}
