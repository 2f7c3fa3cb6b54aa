import type { BandEdge, EdgeBand, Rectangle, SheetEdge } from '../../types';
import { insetRectangle } from './geometry';

/** A quarter turn anticlockwise moves each edge to the next side in these lists. */
const SIDES: SheetEdge[] = ['top', 'left', 'bottom', 'right'];
const EDGES: BandEdge[] = ['L1', 'W1', 'L2', 'W2'];

const MAX_STRIPE_THICKNESS = 3;
/** The largest share of a part's short side that one stripe covers. */
const MAX_STRIPE_SHARE = 0.1;

interface BandedPart {
  stripes: Rectangle[];
  /** The area of the part that the stripes leave for its label. */
  labelBox: Rectangle;
}

/** `quarterTurnCount` is the number of anticlockwise turns from the position with L1 on top. */
export function layOutBands(
  part: Rectangle,
  bands: EdgeBand[],
  quarterTurnCount: number,
): BandedPart {
  if (bands.length === 0) return { stripes: [], labelBox: part };
  const sides = bands.map(({ edge }) => SIDES[(EDGES.indexOf(edge) + quarterTurnCount) % 4]);
  const shortSide = Math.min(part.width, part.height);
  const thickness = Math.min(MAX_STRIPE_THICKNESS, shortSide * MAX_STRIPE_SHARE);
  const gap = thickness * 0.6;
  const inner = insetRectangle(part, gap);
  const [top, left, bottom, right] = SIDES.map(side =>
    sides.includes(side) ? gap + thickness : 0,
  );
  return {
    stripes: sides.map(side => getStripe(inner, side, thickness)),
    labelBox: {
      x: part.x + left,
      y: part.y + top,
      width: part.width - left - right,
      height: part.height - top - bottom,
    },
  };
}

function getStripe(inner: Rectangle, side: SheetEdge, thickness: number): Rectangle {
  switch (side) {
    case 'top':
      return { ...inner, height: thickness };
    case 'bottom':
      return { ...inner, y: inner.y + inner.height - thickness, height: thickness };
    case 'left':
      return { ...inner, width: thickness };
    case 'right':
      return { ...inner, x: inner.x + inner.width - thickness, width: thickness };
  }
}
