import { getKeyboardClearance } from './keyboardClearance';

describe('getKeyboardClearance', () => {
  it('clears the bottom bar and two rows of fraction keys', () => {
    expect(getKeyboardClearance({ visibleHeight: 400, barHeight: 77, hasOneKeyRow: false })).toBe(
      205,
    );
  });

  it('clears one row of fraction keys in a short window', () => {
    expect(getKeyboardClearance({ visibleHeight: 125, barHeight: 0, hasOneKeyRow: true })).toBe(72);
  });

  it('keeps the field below the header when the fraction keys do not fit', () => {
    expect(getKeyboardClearance({ visibleHeight: 80, barHeight: 0, hasOneKeyRow: true })).toBe(44);
  });

  it('never puts the caret behind the bottom bar', () => {
    expect(getKeyboardClearance({ visibleHeight: 100, barHeight: 77, hasOneKeyRow: false })).toBe(
      77,
    );
  });
});
