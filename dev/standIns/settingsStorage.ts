import type { SettingsStorage } from '../../src/services/types';

export const settingsStorage: SettingsStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};
