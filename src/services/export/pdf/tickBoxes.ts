import type { CellDrawer } from './measureTable';
import { COLORS } from './styles';

const BOX_SIZE = 8;
const BOX_PITCH = 11;

export function getTickBoxesWidth(count: number): number {
  return BOX_SIZE + (count - 1) * BOX_PITCH;
}

/** A table cell with a row of `count` empty boxes. */
export function createTickBoxes(count: number): CellDrawer {
  return (canvas, x, centreY) => {
    const y = centreY - BOX_SIZE / 2;
    for (let index = 0; index < count; index++) {
      canvas.drawRectangle(
        { x: x + index * BOX_PITCH + 0.5, y, width: BOX_SIZE, height: BOX_SIZE },
        { stroke: COLORS.text, strokeWidth: 0.6 },
      );
    }
  };
}
