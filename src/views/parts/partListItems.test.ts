import { buildPart } from '../../../tests/support/builders/records';
import { buildPartListItems, getMoveTargetIndex } from './partListItems';

const side = buildPart({ id: 'side', partNumber: 1, materialId: 'plywood', quantity: 2 });
const back = buildPart({ id: 'back', partNumber: 2, materialId: 'mdf' });
const shelf = buildPart({ id: 'shelf', partNumber: 3, materialId: 'plywood', quantity: 5 });

function listKeys(parts) {
  return buildPartListItems(parts).map(item => item.key);
}

describe('buildPartListItems', () => {
  it('groups parts under a header per material', () => {
    expect(listKeys([side, back, shelf])).toEqual([
      'material-plywood',
      'side',
      'shelf',
      'material-mdf',
      'back',
    ]);
  });

  it('keeps the order of the groups when parts are reordered', () => {
    expect(listKeys([back, shelf, side])[0]).toBe('material-plywood');
  });

  it('counts instances, not rows, in a header', () => {
    expect(buildPartListItems([side, shelf])[0]).toMatchObject({ partCount: 7 });
  });
});

describe('getMoveTargetIndex', () => {
  it('skips parts of other materials', () => {
    expect(getMoveTargetIndex([side, back, shelf], side, 1)).toBe(2);
  });

  it('stops at the end of the group', () => {
    expect(getMoveTargetIndex([side, shelf, back], side, 5)).toBe(1);
  });
});
