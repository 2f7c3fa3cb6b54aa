import { buildJobStock } from '../../tests/support/builders/jobs';
import { replayCuts, toMillimetreRectangle } from './replayCuts';

const job = { kerfMm: 3 };
const stock = buildJobStock(1000, 500);

function createRip(pieceMm, sourcePieceNumber = 0) {
  return { kind: 'rip', stepNumber: 1, sourcePieceNumber, edge: 'top', pieceMm };
}

function replayCut(cut) {
  const { removed, kerf, remaining } = replayCuts(job, stock, [cut]).cuts[0];
  return [removed, kerf, remaining].map(toMillimetreRectangle);
}

describe('replayCuts', () => {
  it('divides the source into the removed piece, the kerf and the rest', () => {
    expect(replayCut(createRip(200))).toEqual([
      { x: 0, y: 0, width: 1000, height: 200 },
      { x: 0, y: 200, width: 1000, height: 3 },
      { x: 0, y: 203, width: 1000, height: 297 },
    ]);
  });

  it('counts the kerf of a trim cut as part of the trim', () => {
    expect(replayCut({ kind: 'trim', stepNumber: 1, edge: 'right', remainingMm: 990 })).toEqual([
      { x: 993, y: 0, width: 7, height: 500 },
      { x: 990, y: 0, width: 3, height: 500 },
      { x: 0, y: 0, width: 990, height: 500 },
    ]);
  });

  it('limits the kerf to a trim that is thinner than the blade', () => {
    const [, kerf] = replayCut({ kind: 'trim', stepNumber: 1, edge: 'top', remainingMm: 499 });
    expect(kerf).toEqual({ x: 0, y: 0, width: 1000, height: 1 });
  });

  it('leaves no piece where the rest is thinner than the kerf', () => {
    expect([...replayCuts(job, stock, [createRip(498)]).pieces.keys()]).toEqual([1]);
  });

  it('throws for a source piece that does not exist', () => {
    expect(() => replayCuts(job, stock, [createRip(100, 7)])).toThrow('piece 7');
  });
});
