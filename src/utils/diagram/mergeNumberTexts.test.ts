import { mergeNumberTexts } from './mergeNumberTexts';
import type { DiagramText } from './types';

function buildText(text: string, x: number, y: number): DiagramText {
  return { text, x, y, fontSize: 10, isBold: true, isVertical: false, surface: 'part' };
}

it('joins part numbers into one run, each centred where it was', () => {
  const { glyphRuns } = mergeNumberTexts([buildText('12', 20, 5), buildText('7', 50, 30)]);
  expect(glyphRuns).toEqual([{ text: '127', x: [14, 20, 47], y: [5, 5, 30], fontSize: 10 }]);
});

it('leaves a label with a name as it is', () => {
  const label = buildText('#12 Rail', 20, 5);
  expect(mergeNumberTexts([label])).toEqual({ glyphRuns: [], otherTexts: [label] });
});
