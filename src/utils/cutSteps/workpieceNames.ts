import type { Rectangle } from '../../types';
import type { Workpiece } from './types';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A to Z, then AA, AB and so on. `index` is counted from 0. */
function getStripLetter(index: number): string {
  const prefix =
    index < ALPHABET.length ? '' : getStripLetter(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET[index % ALPHABET.length];
}

/**
 * Returns a function that names a new workpiece. One cut from the stock is the next strip, and
 * one cut from anything within strip B is the next of B1, B2 and so on.
 */
export function createWorkpieceNamer(): (parent: Workpiece, rectangle: Rectangle) => Workpiece {
  const pieceCountByStrip = new Map<string, number>();
  return (parent, rectangle) => {
    if (parent.stripLetter === null) {
      const stripLetter = getStripLetter(pieceCountByStrip.size);
      pieceCountByStrip.set(stripLetter, 0);
      return { kind: 'workpiece', name: `strip ${stripLetter}`, stripLetter, rectangle };
    }
    const { stripLetter } = parent;
    const pieceCount = (pieceCountByStrip.get(stripLetter) ?? 0) + 1;
    pieceCountByStrip.set(stripLetter, pieceCount);
    return { kind: 'workpiece', name: `piece ${stripLetter}${pieceCount}`, stripLetter, rectangle };
  };
}
