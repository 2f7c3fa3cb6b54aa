import { Buffer } from 'node:buffer';
import type { Services, SharedFile, SqlConnection } from '../../src/services/types';
import { METRIC_LOCALE } from './builders/records';
import { createTestConnection } from './createTestConnection';
import { startInProcessSolver } from './startInProcessSolver';

const CLOCK_START_MS = Date.parse('2026-03-02T09:00:00Z');
const CLOCK_STEP_MS = 1000;

export interface TestServices extends Services {
  /** Every file passed to `shareFile`, oldest first. */
  sharedFiles: SharedFile[];
  setClipboard(text: string): void;
  /** Sets what `pickFile` returns. Until this is called, the picker is cancelled. */
  setPickedFile(name: string, content: string | Uint8Array): void;
}

/**
 * Returns services that run in memory. The database and the settings last as long as the returned
 * object, so a second store on the same services is a restart of the app. Ids count up from
 * `id-1`, and the clock advances one second each time it is read.
 */
export function createTestServices(overrides: Partial<Services> = {}): TestServices {
  const settings = new Map<string, string>();
  const sharedFiles: SharedFile[] = [];
  let connection: Promise<SqlConnection> | undefined;
  let clipboardText = '';
  let pickedFile: { name: string; bytes: Buffer } | undefined;
  let idCount = 0;
  let clockReadCount = 0;

  return {
    openDatabase: () => (connection ??= createTestConnection()),
    settingsStorage: {
      getItem: async key => settings.get(key) ?? null,
      async setItem(key, value) {
        settings.set(key, value);
      },
    },
    locale: METRIC_LOCALE,
    async pickFile(_kind, maxByteCount) {
      if (!pickedFile) {
        return { status: 'cancelled' };
      }
      if (pickedFile.bytes.length > maxByteCount) {
        return { status: 'too-large' };
      }
      return {
        status: 'picked',
        name: pickedFile.name,
        base64: pickedFile.bytes.toString('base64'),
      };
    },
    async shareFile(file) {
      sharedFiles.push(file);
      return 'shared';
    },
    readClipboard: async () => clipboardText,
    startSolver: startInProcessSolver,
    triggerHapticTap() {},
    setKeepAwake() {},
    hideSplashScreen() {},
    applyColorScheme() {},
    getCurrentDate: () => new Date(CLOCK_START_MS + CLOCK_STEP_MS * clockReadCount++),
    createId: () => `id-${++idCount}`,
    ...overrides,
    sharedFiles,
    setClipboard(text) {
      clipboardText = text;
    },
    setPickedFile(name, content) {
      pickedFile = { name, bytes: Buffer.from(content) };
    },
  };
}
