import { buildLayoutSource, buildRip } from '../../../tests/support/builders/layouts';
import { findPieceAt } from './findPieceAt';
import { createProjection } from './projection';

// At 0.25 pt per mm from (1, 1): a part down to y 101, a sliver to 102.75, then an offcut or waste.
function findPieceAtY(y: number, firstWidthMm = 400) {
  const { source } = buildLayoutSource({
    cuts: [buildRip(firstWidthMm), buildRip(4)],
    parts: [
      { lengthMm: 2440, widthMm: firstWidthMm },
      { lengthMm: 2440, widthMm: 4 },
    ],
  });
  const projection = createProjection(source, { frame: { width: 612, height: 307 } });
  return findPieceAt(source, projection, { x: 300, y });
}

it('finds the part under the point, even beside a sliver', () => {
  expect(findPieceAtY(100)).toEqual({ kind: 'part', index: 0 });
});

it('finds an offcut', () => {
  expect(findPieceAtY(200)).toEqual({ kind: 'offcut', index: 0 });
});

it('finds a sliver from the waste beside it', () => {
  expect(findPieceAtY(285, 1100)).toEqual({ kind: 'part', index: 1 });
});

it('finds nothing far outside the stock', () => {
  expect(findPieceAtY(-40)).toBeNull();
});
