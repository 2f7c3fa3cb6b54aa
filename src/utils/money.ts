import type { DisplayFormat, Parsed } from '../types';
import { parseDecimal } from './decimal';
import { MAX_PRICE_MINOR } from './limits';
import { acceptValue, rejectValue } from './parsed';

interface CurrencyFormatter {
  numberFormat: Intl.NumberFormat;
  minorDigitCount: number;
}

const CURRENCY_SYMBOL = /^[A-Z]{0,2}[$£¥€₹₩₽₺₪]|[$£¥€₹₩₽₺₪]$/;

/** Constructing an `Intl.NumberFormat` takes milliseconds on Hermes. */
const formatterCache = new Map<string, CurrencyFormatter>();

function getFormatter(languageTag: string, currency: string): CurrencyFormatter {
  const key = `${languageTag} ${currency}`;
  let formatter = formatterCache.get(key);
  if (!formatter) {
    const numberFormat = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
    const minorDigitCount = numberFormat.resolvedOptions().maximumFractionDigits ?? 2;
    formatter = { numberFormat, minorDigitCount };
    formatterCache.set(key, formatter);
  }
  return formatter;
}

/** 2 for EUR, 0 for JPY, 3 for KWD. */
export function getMinorDigitCount(currency: string): number {
  return getFormatter('en', currency).minorDigitCount;
}

/** `£54.90`, `54,90 €` */
export function formatMoney(minor: number, { languageTag, currency }: DisplayFormat): string {
  const major = minor / 10 ** getMinorDigitCount(currency);
  return getFormatter(languageTag, currency).numberFormat.format(major);
}

/** The text of a price field: `54.90`, or empty when no price is known. */
export function formatMoneyInput(minor: number | null, format: DisplayFormat): string {
  if (minor === null) {
    return '';
  }
  const digitCount = getMinorDigitCount(format.currency);
  return (minor / 10 ** digitCount).toFixed(digitCount).replace('.', format.decimalSeparator);
}

/** Returns minor units, or null for an empty field. */
export function parseMoney(text: string, format: DisplayFormat): Parsed<number | null> {
  if (text.trim() === '') {
    return acceptValue(null);
  }
  const amountText = text.trim().replace(CURRENCY_SYMBOL, '').replace(/\s+/g, ' ').trim();
  const major = parseDecimal(amountText, format.decimalSeparator);
  if (major === null) {
    return rejectValue(`Enter a price such as ${formatMoneyInput(4250, format)}`);
  }
  const digitCount = getMinorDigitCount(format.currency);
  const minor = Math.round(major * 10 ** digitCount);
  if (minor > MAX_PRICE_MINOR) {
    return rejectValue(`Must be at most ${formatMoney(MAX_PRICE_MINOR, format)}`);
  }
  if (minor / 10 ** digitCount !== major) {
    return rejectValue(
      digitCount === 0 ? 'Must be a whole number' : `Use at most ${digitCount} decimal places`,
    );
  }
  return acceptValue(minor);
}
