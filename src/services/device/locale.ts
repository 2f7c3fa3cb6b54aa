import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  usesMetricSystem,
} from 'react-native-localize';
import type { Locale } from '../../types';

export function getLocale(): Locale {
  return {
    languageTag: getLocales()[0].languageTag,
    countryCode: getCountry(),
    decimalSeparator: getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
    currency: getCurrencies()[0],
    usesMetricSystem: usesMetricSystem(),
  };
}
