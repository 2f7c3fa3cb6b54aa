import {
  buildGridLayoutSource,
  buildLayoutSource,
  buildRip,
} from '../../../tests/support/builders/layouts';
import { MILLIMETRE_FORMAT } from '../../../tests/support/builders/records';
import { describeLayout } from './describeLayout';

it('speaks the stock, the grain, the parts and the offcuts', () => {
  const { source, partsById } = buildGridLayoutSource({ lengthMm: 800, widthMm: 400 }, 1, 3);
  expect(describeLayout(source, partsById, MILLIMETRE_FORMAT)).toBe(
    'Drawing of the 2440 × 1220 mm sheet. Grain along the length. 3 parts: 3 of #1 Shelf. 1 offcut.',
  );
});

it('counts the parts past the eighth without naming them', () => {
  const widths = Array.from({ length: 10 }, (_, index) => 50 + index);
  const { source, partsById } = buildLayoutSource({
    cuts: widths.map(widthMm => buildRip(widthMm)),
    parts: widths.map(widthMm => ({ lengthMm: 2440, widthMm })),
  });
  expect(describeLayout(source, partsById, MILLIMETRE_FORMAT)).toContain('#8 Shelf, and 2 others.');
});
