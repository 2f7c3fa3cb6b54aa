import { normalizeLengthText } from './parseLength';

export const FRACTION_KEYS = ['⅛', '¼', '⅜', '½', '⅝', '¾', '⅞', '/16', '/32', '−'] as const;

export type FractionKey = (typeof FRACTION_KEYS)[number];

const FEET_AMOUNT_AND_UNIT = /^(\d+ ?(?:'|ft)[ -]*)?([\d.,/ -]*?)( ?[a-z"]*)$/;

function applyKeyToAmount(amount: string, key: FractionKey): string {
  if (key === '−') {
    return /^\d+$/.test(amount) ? `${amount}-` : amount;
  }
  if (key === '/16' || key === '/32') {
    const numerator = amount.replace(/\/\d*$/, '');
    return /^(\d+[ -])?\d+$/.test(numerator) ? `${numerator}${key}` : amount;
  }
  const whole = /^\d+(?![\d/])/.exec(amount)?.[0];
  const fraction = normalizeLengthText(key);
  return whole === undefined ? fraction : `${whole}-${fraction}`;
}

/**
 * Returns the field's text after a key press. A fraction replaces the one already typed, and a key
 * that cannot apply changes nothing.
 */
export function applyFractionKey(text: string, key: FractionKey): string {
  const match = FEET_AMOUNT_AND_UNIT.exec(normalizeLengthText(text));
  if (!match) {
    return text;
  }
  const [, feet = '', amount, unit] = match;
  const newAmount = applyKeyToAmount(amount, key);
  return newAmount === amount ? text : `${feet}${newAmount}${unit}`;
}
