import { buildGridLayoutSource } from '../../../tests/support/builders/layouts';
import { findNextOpenCopy, findOpenStepNumber } from '.';

describe('findOpenStepNumber', () => {
  it.each([
    { name: 'starts at the first open step', checked: [1, 3], after: 0, expected: 2 },
    { name: 'skips checked steps', checked: [2, 3], after: 2, expected: 4 },
    { name: 'wraps to a skipped step', checked: [2, 3, 4], after: 4, expected: 1 },
    { name: 'finds none when all are checked', checked: [1, 2, 3, 4], after: 2, expected: null },
  ])('$name', ({ checked, after, expected }) => {
    expect(findOpenStepNumber(4, new Set(checked), after)).toBe(expected);
  });
});

describe('findNextOpenCopy', () => {
  const { layout } = buildGridLayoutSource({ lengthMm: 600, widthMm: 300 }, 1, 1).source;
  const layouts = [
    { id: 'first', layout: { ...layout, repeatCount: 2 } },
    { id: 'uncut', layout: { ...layout, cuts: [] } },
    { id: 'last', layout },
  ];
  const buildFinishedCopy = (layoutId: string, copyIndex: number) => ({
    layoutId,
    copyIndex,
    checkedStepNumbers: [1, 2],
  });

  it('stays on the layout while it has an open copy', () => {
    const next = findNextOpenCopy(layouts, 'first', [buildFinishedCopy('first', 0)]);
    expect(next).toEqual({ layoutId: 'first', copyIndex: 1 });
  });

  it('skips a layout that needs no cut', () => {
    const progress = [buildFinishedCopy('first', 0), buildFinishedCopy('first', 1)];
    expect(findNextOpenCopy(layouts, 'first', progress)?.layoutId).toBe('last');
  });

  it('wraps to an earlier layout that is still open', () => {
    const next = findNextOpenCopy(layouts, 'last', [buildFinishedCopy('last', 0)]);
    expect(next).toEqual({ layoutId: 'first', copyIndex: 0 });
  });

  it('finds none when every copy is cut', () => {
    const progress = [
      buildFinishedCopy('first', 0),
      buildFinishedCopy('first', 1),
      buildFinishedCopy('last', 0),
    ];
    expect(findNextOpenCopy(layouts, 'last', progress)).toBeNull();
  });
});
