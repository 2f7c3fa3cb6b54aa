import type { Locale } from '../../src/types';

const IMPERIAL_COUNTRY_CODES = ['US', 'LR', 'MM'];

/** Browsers do not expose the locale's currency. Countries not listed here get the euro. */
const CURRENCIES_BY_COUNTRY: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  NZ: 'NZD',
  US: 'USD',
};

export function getLocale(): Locale {
  const numberFormat = new Intl.NumberFormat();
  const locale = new Intl.Locale(numberFormat.resolvedOptions().locale);
  const countryCode = locale.maximize().region ?? 'GB';
  return {
    languageTag: locale.baseName,
    countryCode,
    decimalSeparator: numberFormat.format(0.5).includes(',') ? ',' : '.',
    currency: CURRENCIES_BY_COUNTRY[countryCode] ?? 'EUR',
    usesMetricSystem: !IMPERIAL_COUNTRY_CODES.includes(countryCode),
  };
}
