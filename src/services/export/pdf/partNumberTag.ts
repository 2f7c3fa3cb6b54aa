import { getPartFill } from '../../../utils/diagram/partFills';
import { CAP_HEIGHT } from '../../../utils/diagram/textMetrics';
import type { CellDrawer } from './measureTable';
import { COLORS, TEXT } from './styles';

export const PART_NUMBER_TAG_WIDTH = 27;
const TAG_HEIGHT = 11;
const TAG_TEXT = { ...TEXT.strong, size: 7.5 };

/** A table cell with the part's number on its colour. */
export function createPartNumberTag(partNumber: number): CellDrawer {
  return (canvas, x, centreY) => {
    canvas.drawRectangle(
      { x, y: centreY - TAG_HEIGHT / 2, width: PART_NUMBER_TAG_WIDTH, height: TAG_HEIGHT },
      { fill: getPartFill(partNumber), stroke: COLORS.kerf, strokeWidth: 0.3 },
    );
    canvas.drawText(
      [{ text: `#${partNumber}`, style: TAG_TEXT }],
      x + PART_NUMBER_TAG_WIDTH / 2,
      centreY + (TAG_TEXT.size * CAP_HEIGHT) / 2,
      { align: 'centre' },
    );
  };
}
