import {
  buildCrosscut,
  buildGridLayoutSource,
  buildLayoutSource,
} from '../../../tests/support/builders/layouts';
import { buildThumbnail } from './buildThumbnail';
import { getPartFill } from './partFills';

const countRectangles = (path: string) => path.split('Z').length - 1;

it('has no picture of a plan without layouts', () => {
  expect(buildThumbnail([], {})).toBeNull();
});

it('draws every part of an ordinary sheet in its fill', () => {
  const { source, partsById } = buildGridLayoutSource({ lengthMm: 700, widthMm: 400 }, 2, 3);
  const [{ fill, path }] = buildThumbnail([source], partsById)!.partPaths;
  expect([fill, countRectangles(path)]).toEqual([getPartFill(1), 6]);
});

it('stays small but looks full for a sheet of 9,999 parts', () => {
  const { source, partsById } = buildGridLayoutSource({ lengthMm: 20, widthMm: 8 }, 101, 99);
  const thumbnail = buildThumbnail([source], partsById)!;
  expect(JSON.stringify(thumbnail).length).toBeLessThan(4000);
  expect(countRectangles(thumbnail.partPaths[0].path)).toBeGreaterThan(100);
});

it('stacks the first three bars of a linear plan', () => {
  const { source, partsById } = buildLayoutSource({
    stock: { widthMm: null },
    cuts: [buildCrosscut(900)],
    parts: [{ lengthMm: 900, widthMm: null }],
  });
  expect(countRectangles(buildThumbnail(Array(5).fill(source), partsById)!.stockPath)).toBe(3);
});
