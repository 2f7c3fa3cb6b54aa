import type { ScaledSize } from 'react-native';

export const PANE_GAP = 12;

/** Below this window height, divided by the font scale, a pinned card leaves the list no room. */
const MIN_PINNED_WINDOW_HEIGHT = 640;
const CARD_PADDING_HEIGHT = 30;
const CARD_TEXT_HEIGHT = 150;
/** The top of the list stays in view below the card, to show that the screen scrolls. */
const LIST_PREVIEW_HEIGHT = 20;
const MIN_DRAWING_HEIGHT = 64;

export interface StepsLayout {
  /** The card is pinned above or beside the list, or scrolls with it as its header. */
  cardPosition: 'above' | 'beside' | 'header';
  isTextBesideDrawing: boolean;
  maxDrawingHeight: number;
}

/** Divides `bodyHeight`, the space between the header and the bottom bar. */
export function getStepsLayout(
  window: Omit<ScaledSize, 'scale'>,
  bodyHeight: number,
  isLinear: boolean,
): StepsLayout {
  const isLandscape = window.width > window.height;
  const pinnedPosition = isLandscape ? 'beside' : 'above';
  const canPinCard = window.height / window.fontScale >= MIN_PINNED_WINDOW_HEIGHT;
  const cardPosition = canPinCard ? pinnedPosition : 'header';
  const isTextBesideDrawing = isLandscape && !canPinCard && !isLinear;
  const textHeight = isTextBesideDrawing ? 0 : CARD_TEXT_HEIGHT;
  const freeHeight = bodyHeight - CARD_PADDING_HEIGHT - textHeight - PANE_GAP;
  const drawingHeights = {
    above: freeHeight / 2,
    beside: freeHeight,
    header: freeHeight - LIST_PREVIEW_HEIGHT,
  };
  const maxDrawingHeight = Math.max(drawingHeights[cardPosition], MIN_DRAWING_HEIGHT);
  return { cardPosition, isTextBesideDrawing, maxDrawingHeight };
}
