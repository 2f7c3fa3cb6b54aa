/** From the caret to the bottom of the fraction keys. */
const TWO_KEY_ROWS_HEIGHT = 128;
const ONE_KEY_ROW_HEIGHT = 72;
/** From the top of a field's box to the bottom of its caret. */
const CARET_DEPTH = 36;

interface KeyboardLayout {
  /** From the bottom of the screen's header to the top of the keyboard. */
  visibleHeight: number;
  /** The height of the bottom bar where it stays above the keyboard, else 0. */
  barHeight: number;
  hasOneKeyRow: boolean;
}

/**
 * Returns the distance to keep between the caret and the keyboard. Where `visibleHeight` cannot
 * hold both the focused field and its fraction keys, the field stays visible.
 */
export function getKeyboardClearance({ visibleHeight, barHeight, hasOneKeyRow }: KeyboardLayout) {
  const keysHeight = hasOneKeyRow ? ONE_KEY_ROW_HEIGHT : TWO_KEY_ROWS_HEIGHT;
  return Math.max(barHeight, Math.min(barHeight + keysHeight, visibleHeight - CARET_DEPTH));
}
