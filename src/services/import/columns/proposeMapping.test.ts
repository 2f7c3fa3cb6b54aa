import { readList } from '../../../../tests/support/importLists';
import { assignColumn } from './proposeMapping';

const SIDE = { name: 'Side', lengthMm: 720, widthMm: 560, quantity: 2 };
const INCH_SIDE = { name: 'Side', lengthMm: 762, widthMm: 292.1, quantity: 2 };

describe('a list with a header', () => {
  it.each([
    ['upper case and punctuation', 'PART NAME:,LENGTH.,WIDTH.,QTY.\nSide,720,560,2'],
    ['camel case with units', 'partName,lengthMm,widthMm,quantity\nSide,720,560,2'],
    ['units after "in"', 'Name,Length in cm,Width in cm,Qty\nSide,72,56,2'],
    ['a unit on one header', 'Name,Length [cm],Width,Qty\nSide,72,56,2'],
    ['a row of units', 'Name,Length,Width,Qty\n,cm,cm,pcs\nSide,72,56,2'],
    ['a unit in the title', 'All sizes in cm\nName,Length,Width,Qty\nSide,72,56,2'],
    ['a unit column', 'Name,Length,Width,Unit,Qty\nSide,72,56,cm,2'],
    ['a column of cabinet units', 'Unit,Part,Length,Width,Qty\nBase 1,Side,720,560,2'],
    ['width before length', 'Qty,Width,Length,Label\n2,560,720,Side'],
    ['width and height', 'Name,Width,Height,Qty\nSide,560,720,2'],
    ['width and depth', 'Name,Width,Depth,Qty\nSide,720,560,2'],
    ['length and height', 'Name,Length,Height,Qty\nSide,720,560,2'],
    ['a remark in brackets', 'Name,Length(w/Grain),Width,Copies\nSide,720,560,2'],
    ['a total length', 'Name,Total Length (m),Length(L),Width(W),Qty\nSide,1.44,720,560,2'],
    ['letters under Part', 'Part,Description,L,W,No. off\nA,Side,720,560,2'],
    ['an empty name column', 'Name,Description,L,W,Qty\n,Side,720,560,2'],
    ['an unknown name header', 'What,Length,Width,Qty\nSide,720,560,2'],
    ['No. as the quantity', 'Part,No.,L,W\nSide,2,720,560\nTop,1,600,560'],
    ['a size written W × L', 'Part,Size (W x L),Qty\nSide,560 x 720,2'],
    ['a size with one unit', 'Part,Dimensions,Qty\nSide,72 x 56 cm,2 pcs'],
    ['Number as the quantity', 'Part,Number,L,W\nSide,2,720,560'],
    ['an unknown quantity header', 'Part,L,W,Qty to cut\nSide,720,560,2'],
    ['a remark after a comma', 'Деталь;Длина;Ширина;Количество, шт.\nSide;720;560;2'],
    ['two header lines', 'Part,Finished size,,,Qty\n,T,W,L,\nSide,18,560,720,2'],
    ['Russian', 'Наименование;Длина, мм;Ширина, мм;Кол-во\nSide;720;560;2'],
    ['Polish', 'Nazwa;Długość;Szerokość;Ilość\nSide;720;560;2'],
    ['Spanish', 'Nombre;Largo;Ancho;Cantidad\nSide;720;560;2'],
    ['French', 'Nom;Longueur;Largeur;Nombre\nSide;720;560;2'],
    ['an unknown language', '名称,长度,宽度,数量\nSide,720,560,2'],
    [
      'a metadata block',
      'Client,Smith\nKerf,3\nLength of job,2 days\n\nName,L,W,Qty\nSide,720,560,2',
    ],
    ['a stock table above', 'Length,Width,Qty\n2440,1220,5\nPart,Length,Width,Qty\nSide,720,560,2'],
    ['a Markdown table', '| Part | L | W | Qty |\n|---|---|---|---|\n| Side | 720 | 560 | 2 |'],
    [
      'the finished sizes of OpenCutList 2',
      'Description;Quantity;Length - raw;Width - raw;Length - final;Width - final\nSide;2;730;570;720;560',
    ],
  ])('is mapped with %s', (_, text) => {
    expect(readList(text).parts[0]).toMatchObject(SIDE);
  });

  it.each([
    ['800×720×19', 'mm', { lengthMm: 800, widthMm: 720, thicknessMm: 19 }],
    ['3/4 x 11-1/2 x 30', 'in', { lengthMm: 762, widthMm: 292.1, thicknessMm: 19.05 }],
  ] as const)('takes the thickness from the size %s', (size, unit, expected) => {
    expect(readList(`Part,Size,Qty\nSide,${size},2`, unit).parts).toMatchObject([expected]);
  });

  it.each(['Section', 'Size'])('takes 2x4 under %s for a material', header => {
    const { parts } = readList(`Part,${header},Length,Qty\nStud,2x4,92 5/8,8`, 'in');
    expect(parts).toMatchObject([{ materialName: '2x4', widthMm: null }]);
  });

  it('does not take item numbers for quantities', () => {
    const { parts } = readList('No.,Part,L,W\n1,Side,720,560\n2,Top,600,560');
    expect(parts.map(part => part.quantity)).toEqual([1, 1]);
  });

  it('puts the top band of a width and height list on the width', () => {
    const { parts } = readList('Name,Width,Height,Top band,Left band\nDoor,396,716,x,');
    expect(parts[0].bands).toEqual([{ edge: 'W1', bandType: null }]);
  });
});

describe('a list without a header', () => {
  it.each([
    ['the quantity last', 'Side;720;560;2', SIDE],
    ['the quantity first', '2\tSide\t720\t560', SIDE],
    ['the name last', '720,560,2,Side', SIDE],
    ['decimal quantities', 'Side;720.0;560.0;2.0', SIDE],
    ['item numbers', '1,Side,720,560,2\n2,Top,600,560,1', SIDE],
    ['two invalid lengths', 'Side;720;560;2\nTop;tbc;560;1\nBack;?;500;1', SIDE],
    ['a title', 'Hall cupboard\nSide,720,560,2', SIDE],
    ['a size column', 'Side,720 x 560,2', SIDE],
    ['a thickness', 'Side,720,560,18,2', { ...SIDE, thicknessMm: 18 }],
    ['no quantity', 'Side,720,560,18\nTop,600,560,18', { ...SIDE, quantity: 1, thicknessMm: 18 }],
    ['no width', 'Rail,1750,2\nPost,920,12', { lengthMm: 1750, widthMm: null, quantity: 2 }],
    ['the material first', 'Birch ply,Side,720,560,2', { ...SIDE, materialName: 'Birch ply' }],
    ['flags after the quantity', 'Side;Cream MFC;720;560;2;1;0;1;0;0', SIDE],
    [
      'the columns of OpenCutList',
      'A\tSide\t2\t720 mm\t560 mm\t18 mm\t720 mm\t560 mm\t18 mm\t\tSheet Goods\tWhite melamine',
      { ...SIDE, thicknessMm: 18, materialName: 'White melamine' },
    ],
  ])('is mapped with %s', (_, text, expected) => {
    expect(readList(text).parts[0]).toMatchObject(expected);
  });

  it.each([
    ['length, width, quantity', 'Side,30,11 1/2,2'],
    ['thickness, width, length', '2,Side,3/4,11-1/2,30'],
  ])('is mapped in inches as %s', (_, text) => {
    expect(readList(text, 'in').parts[0]).toMatchObject(INCH_SIDE);
  });
});

it('moves a field to the column that it is assigned to', () => {
  expect(assignColumn({ length: 1, width: 2 }, 2, 'length')).toEqual({ length: 2 });
});
