import { readList } from '../../../../tests/support/importLists';

const HEADER = 'Name,Length,Width,Qty,Material';

function listProblems(text: string) {
  return readList(text).invalidRows.map(row => `${row.lineNumber}: ${row.problem}`);
}

describe('an invalid row', () => {
  it.each([
    ['Top,tbc,560,1,Oak', 'length “tbc” is not a size'],
    ['Top,,560,1,Oak', 'length is missing'],
    ['Top,0,560,1,Oak', 'length “0” must be greater than 0'],
    ['Top,12000,560,1,Oak', 'length “12000” must be at most 10,000 mm'],
    ['Top,600,4-Mar,1,Oak', 'width “4-Mar” is a date. The spreadsheet may have changed a fraction'],
    ['Top,600,,1,Oak', 'width is missing'],
    ['Top,600,n/a,1,Oak', 'width is missing'],
    ['Top,600,560,,Oak', 'quantity is missing'],
    ['Top,600,560,0,Oak', 'quantity “0” must be a whole number from 1 to 9,999'],
    ['Top,"1,180",560,1,Oak', 'length 1,180 could mean 1180 or 1.18'],
    ['Total,1320,1120,3,', 'a total, not a part'],
    ['Drawers,,,,', 'has no sizes'],
    [HEADER, 'a header, not a part'],
    [
      'Top,562,5,300,2,Oak',
      'has too many cells. Put quotes around a name or size that has a comma',
    ],
    ['Top,562,5,300,2,', 'has too many cells. Put quotes around a name or size that has a comma'],
  ])('%s is reported as: %s', (line, problem) => {
    expect(listProblems(`${HEADER}\nSide,720,560,2,Oak\n${line}`)).toEqual([`3: ${problem}`]);
  });

  it('includes each row under a header with another column order', () => {
    const text = 'Name,Length,Width\nSide,720,560\nName,Width,Length\nTop,560,600';
    expect(listProblems(text)).toContain('4: is under the different header of row 3');
  });

  it('includes a row that the list switches off', () => {
    expect(listProblems('Length,Width,Enabled\n720,560,false')).toEqual([
      '2: switched off in the list',
    ]);
  });
});

describe('1.200', () => {
  const text = 'Name;Length;Width\nTop;1.200;560';

  it('is settled by a decimal comma elsewhere', () => {
    expect(readList(`${text}\nSide;720;48,5`).parts[0].lengthMm).toBe(1200);
  });

  it('is settled by a number that the length limit makes decimal', () => {
    expect(readList(`${text}\nSide;720.000;560.000`).parts[0].lengthMm).toBe(1.2);
  });

  it('stays ambiguous when the other numbers disagree', () => {
    expect(readList(`${text}\nSide;720.5;48,5`).hasAmbiguousNumbers).toBe(true);
  });

  it('is settled by a chosen decimal separator', () => {
    expect(readList(text, 'mm', { decimalSeparator: ',' }).parts[0].lengthMm).toBe(1200);
  });
});

it('reads sheet and linear parts from one list', () => {
  const { parts } = readList(
    `${HEADER}\nSide,720,560,2,Ply\nLeg,700,,4,Oak 45x45\nRod,500,n/a,1,Dowel`,
  );
  expect(parts.map(part => part.widthMm)).toEqual([560, null, null]);
});

it('keeps two sections of one timber apart', () => {
  const { parts } = readList(
    'Name,Material,Section,Length\nLeg,Pine,45x45,700\nRail,Pine,45x95,900',
  );
  expect(parts.map(part => part.materialName)).toEqual(['Pine 45x45', 'Pine 45x95']);
});

describe('grain', () => {
  it.each([
    ['Grain', 'yes', 'fixed'],
    ['Grain', 'none', 'free'],
    ['Grain', 'L', 'fixed'],
    ['Grain', '', null],
    ['Can rotate', 'TRUE', 'free'],
    ['Can rotate', '0', 'fixed'],
    ['Can rotate', '2', null],
  ])('under %s is read from "%s" as %s', (header, cell, grain) => {
    expect(readList(`L,W,${header}\n720,560,${cell}`).parts[0].grain).toBe(grain);
  });

  it('along the width swaps the sides and their bands', () => {
    expect(readList('L,W,Grain,L1\n596,176,across,x').parts).toMatchObject([
      { lengthMm: 176, widthMm: 596, grain: 'fixed', bands: [{ edge: 'W1' }] },
    ]);
  });
});

describe('banding', () => {
  it.each([
    ['1W-2L', 'L1 L2 W1'],
    ['2L2W', 'L1 L2 W1 W2'],
    ['L2 + W1', 'L2 W1'],
    ['L1W2', 'L1 W2'],
    ['1 long and 2 short edges', 'L1 W1 W2'],
    ['front edge', 'L1'],
    ['All', 'L1 L2 W1 W2'],
    ['None', ''],
  ])('"%s" marks the edges %s', (cell, edges) => {
    const [part] = readList(`L,W,Banding\n720,560,${cell}`).parts;
    expect(part.bands.map(band => band.edge).join(' ')).toBe(edges);
  });

  it('combines edge counts with a band type column', () => {
    const [part] = readList('L,W,Long edges,Short edges,Band type\n720,560,1,0,Oak').parts;
    expect(part.bands).toMatchObject([{ edge: 'L1', bandType: { name: 'Oak' } }]);
  });

  it.each([
    ['ABS (0,8 mm x 23,0 mm)', { name: 'ABS', thicknessMm: 0.8, widthMm: 23 }],
    ['ABS (22 x 2)', { name: 'ABS', thicknessMm: 2, widthMm: 22 }],
    ['Oak (22mm)', { name: 'Oak (22mm)', thicknessMm: null, widthMm: null }],
  ])('reads the band type %s', (cell, bandType) => {
    expect(readList(`L\tW\tL1\n720\t560\t${cell}`).parts[0].bands[0].bandType).toEqual(bandType);
  });
});

it.each([
  ['inches read as millimetres', 'L,W,Qty\n34.5,23.25,1', 'mm', /very small/],
  ['millimetres read as inches', 'L,W,Qty\n300,200,2', 'in', /larger than any/],
  ['no quantity column', 'L,W\n720,560', 'mm', /counts as one/],
  ['unknown grain', 'L,W,Qty,Grain\n720,560,1,v', 'mm', /Grain “v”/],
  ['banding without edges', 'L,W,Qty,Banding\n720,560,1,yes', 'mm', /Banding “yes”/],
  ['sizes above the header', 'Sheet,2440,1220\nName,L,W,Qty\nSide,720,560,1', 'mm', /above/],
] as const)('warns of %s', (_, text, unit, warning) => {
  expect(readList(text, unit).warnings).toEqual([expect.stringMatching(warning)]);
});
