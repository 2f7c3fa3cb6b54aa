import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { getDefaultSettings } from '../../services/settings';
import type { AppSettings, Locale } from '../../types';
import type { RootState } from '../types';

interface SettingsState {
  locale: Locale;
  values: AppSettings;
  isSaved: boolean;
}

/** A reducer needs an initial state. `createStore` replaces this with the device's locale. */
const INITIAL_LOCALE: Locale = {
  languageTag: 'en-GB',
  countryCode: 'GB',
  decimalSeparator: '.',
  currency: 'GBP',
  usesMetricSystem: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({
    locale: INITIAL_LOCALE,
    values: getDefaultSettings(INITIAL_LOCALE),
    isSaved: true,
  }),
  reducers: {
    settingsLoaded(state, action: PayloadAction<AppSettings>) {
      state.values = action.payload;
    },
    updateSettings(state, action: PayloadAction<Partial<AppSettings>>) {
      Object.assign(state.values, action.payload);
      state.isSaved = false;
    },
    /** The payload is what was written, which a later edit may have replaced. */
    settingsSaved(state, action: PayloadAction<AppSettings>) {
      state.isSaved = original(state.values) === action.payload;
    },
  },
});

export const { settingsLoaded, settingsSaved, updateSettings } = settingsSlice.actions;

export function selectSettings(state: RootState): AppSettings {
  return state.settings.values;
}

export function selectLocale(state: RootState): Locale {
  return state.settings.locale;
}
