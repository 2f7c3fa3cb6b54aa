import fontkit from '@pdf-lib/fontkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import type { Rectangle } from '../../types';
import { fitLabel } from './fitLabel';
import { intersectRectangles } from './geometry';
import { listPartLabelVariants } from './labelVariants';
import { CAP_HEIGHT } from './textMetrics';
import type { DiagramText } from './types';

const NAMES = [
  '',
  'Rail',
  'MOW WAW',
  'Półka ⅜',
  'Шкаф широкий',
  'Left-hand upper cabinet side panel',
];
const SIZES = ['60 × 30', '562.5 × 300', '≈95-15/16" × 23-1/4"'];

const FONT_PATH = path.join(__dirname, '../../../assets/fonts/IBMPlexSans-SemiBold.ttf');
const font = fontkit.create(readFileSync(FONT_PATH));

/** Measured with the bundled font. */
function measureText({ text, x, y, fontSize, isVertical }: DiagramText): Rectangle {
  const length = (font.layout(text).advanceWidth / font.unitsPerEm) * fontSize;
  const thickness = CAP_HEIGHT * fontSize;
  return isVertical
    ? { x: x - thickness, y: y - length / 2, width: thickness, height: length }
    : { x: x - length / 2, y: y - thickness, width: length, height: thickness };
}

function assertForEveryLabel(assertLabel: (box: Rectangle, textBounds: Rectangle[]) => void) {
  const side = fc.integer({ min: 4, max: 240 });
  const input = fc.record({
    box: fc.record({ x: side, y: side, width: side, height: side }),
    part: fc.record({
      partNumber: fc.integer({ min: 1, max: 5000 }),
      name: fc.constantFrom(...NAMES),
    }),
    size: fc.constantFrom(...SIZES),
  });
  fc.assert(
    fc.property(input, ({ box, part, size }) => {
      const label = fitLabel(box, listPartLabelVariants(part, size), [14, 10, 8], 'part');
      assertLabel(box, label?.texts.map(measureText) ?? []);
    }),
    { seed: 4, numRuns: 500 },
  );
}

it('keeps every text inside its box', () => {
  assertForEveryLabel((box, textBounds) => {
    for (const bounds of textBounds) {
      const inside = intersectRectangles(bounds, box);
      expect(inside?.width).toBeCloseTo(bounds.width);
      expect(inside?.height).toBeCloseTo(bounds.height);
    }
  });
});

it('keeps the name and the size apart', () => {
  assertForEveryLabel((_, [title, size]) => {
    expect(size && intersectRectangles(title, size)).toBeFalsy();
  });
});

it('uses one line where two would touch the edges of the box', () => {
  const variants = listPartLabelVariants({ partNumber: 3, name: 'Rail' }, '564 × 100');
  const label = fitLabel({ x: 0, y: 0, width: 300, height: 31 }, variants, [12, 10], 'part');
  const [title, size] = label!.texts;
  expect(size.y).toBe(title.y);
});
