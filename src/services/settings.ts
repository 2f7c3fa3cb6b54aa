import type { AppSettings, Locale } from '../types';
import { DEFAULT_MINIMUM_OFFCUT_SIZE } from '../utils/report';
import type { SettingsStorage } from './types';

const STORAGE_KEY = 'settings';

const THEMES: AppSettings['theme'][] = ['light', 'dark', 'system'];
const UNIT_SYSTEMS: AppSettings['defaultUnits'][] = ['mm', 'in_frac', 'in_dec'];

/** Settings are read at start-up, where loading a schema library would delay the first screen. */
function areSettingsValid({ theme, defaultUnits, minimumOffcutSize }: AppSettings): boolean {
  const { lengthMm, widthMm, linearLengthMm } = minimumOffcutSize;
  return (
    THEMES.includes(theme) &&
    UNIT_SYSTEMS.includes(defaultUnits) &&
    [lengthMm, widthMm, linearLengthMm].every(mm => Number.isFinite(mm) && mm >= 0)
  );
}

export function getDefaultSettings(locale: Locale): AppSettings {
  return {
    theme: 'system',
    defaultUnits: locale.usesMetricSystem ? 'mm' : 'in_frac',
    minimumOffcutSize: DEFAULT_MINIMUM_OFFCUT_SIZE,
  };
}

/** Unreadable settings give the defaults, so that they never keep a user from the projects. */
export async function readSettings(storage: SettingsStorage, locale: Locale): Promise<AppSettings> {
  const defaults = getDefaultSettings(locale);
  try {
    const json = await storage.getItem(STORAGE_KEY);
    const settings = { ...defaults, ...JSON.parse(json ?? '{}') };
    return areSettingsValid(settings) ? settings : defaults;
  } catch {
    return defaults;
  }
}

export function writeSettings(storage: SettingsStorage, settings: AppSettings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
