import { z } from 'zod';
import type { AppSettings, Locale } from '../types';
import { DEFAULT_MINIMUM_OFFCUT_SIZE } from '../utils/report';
import type { SettingsStorage } from './types';

export const minimumOffcutSizeSchema = z.object({
  lengthMm: z.number().nonnegative(),
  widthMm: z.number().nonnegative(),
  linearLengthMm: z.number().nonnegative(),
});

const STORAGE_KEY = 'settings';

const settingsSchema = z
  .object({
    theme: z.enum(['light', 'dark', 'system']),
    defaultUnits: z.enum(['mm', 'in_frac', 'in_dec']),
    minimumOffcutSize: minimumOffcutSizeSchema,
  })
  .partial() satisfies z.ZodType<Partial<AppSettings>>;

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
    return { ...defaults, ...settingsSchema.parse(JSON.parse(json ?? '{}')) };
  } catch {
    return defaults;
  }
}

export function writeSettings(storage: SettingsStorage, settings: AppSettings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
