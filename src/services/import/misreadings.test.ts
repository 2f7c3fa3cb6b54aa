import { readList } from '../../../tests/support/importLists';

const SIDE = { name: 'Side', lengthMm: 720, widthMm: 560, quantity: 2 };

function listMaterialNames(text: string) {
  return readList(text).parts.map(part => part.materialName);
}

describe('the quantity', () => {
  it.each([
    ['Nos, beside an amount of money', 'Part,Length,Width,Nos,Rate,Amount\nSide,720,560,2,25,50'],
    ['Units', 'Part,Units,Length,Width\nSide,2,720,560'],
    ['the total, beside a count per cabinet', 'Part,Qty,Total qty,L,W\nSide,1,2,720,560'],
    ['Dutch', 'Omschrijving;Stuks;Lengte;Breedte\nSide;2;720;560'],
    ['Italian', 'Pezzo;Base cm;Altezza cm;N. pezzi\nSide;56;72;2'],
    ['Finnish', 'Kpl;Osa;Leveys;Pituus\n2;Side;560;720'],
    [
      'a bill of materials',
      'ITEM NO.,Name,QTY.,Bounding Box Length,Bounding Box Width\n1,Side,2,720,560',
    ],
  ])('is read from %s', (_, text) => {
    expect(readList(text).parts).toMatchObject([SIDE]);
  });

  it('is not the column of board thicknesses, although it has larger numbers', () => {
    const { parts } = readList('Side\t720\t560\t20\t18\nShelf\t562\t500\t24\t18');
    expect(parts[1]).toMatchObject({ quantity: 24, thicknessMm: 18 });
  });
});

describe('the unit', () => {
  it.each([
    ['a bracket in the title', 'Cut list (cm)\nPart,L,W,Qty\nSide,72,56,2'],
    ['a title with a number', 'Wardrobe 2 - all sizes in cm\nPart,L,W,Qty\nSide,72,56,2'],
    ['a footer', 'Part,L,W,Qty\nSide,72,56,2\nAll sizes in cm'],
  ])('is read from %s', (_, text) => {
    expect(readList(text).parts).toMatchObject([SIDE]);
  });

  it.each([
    ['inch marks', 'Part,L,W,Qty\nTop,36",24,1'],
    ['fractions', 'Part,L,W,Qty\nTop,36,24,1\nRail,22-1/2,3,2'],
  ])('is inches throughout a list where only some sizes have %s', (_, text) => {
    expect(readList(text, 'mm').parts[0]).toMatchObject({ lengthMm: 914.4, widthMm: 609.6 });
  });

  it('stays millimetres when one size in inches stands among larger numbers', () => {
    expect(readList('Part,L,W,Qty\nSide,720,560,2\nTop,36",560,1').parts[0]).toMatchObject(SIDE);
  });

  it('of a bare thickness of 18 is millimetres in a list in centimetres', () => {
    const { parts } = readList('Part;Length (cm);Width (cm);Thickness;Qty\nSide;72;56;18;2');
    expect(parts).toMatchObject([{ ...SIDE, thicknessMm: 18 }]);
  });
});

describe('a bounding box', () => {
  it.each([
    'Name,Quantity,LenX,LenY,LenZ\nSide,2,18 mm,560 mm,720 mm',
    'Part,Width,Height,Depth,Qty\nSide,18,720,560,2',
  ])('has its smallest size as the thickness in %j', text => {
    expect(readList(text).parts).toMatchObject([{ ...SIDE, thicknessMm: 18 }]);
  });
});

describe('the material', () => {
  it('differs between two colours of one board', () => {
    const text = 'L,W,Qty,Material,Colour\n716,396,2,MFC,Grey\n720,560,2,MFC,White';
    expect(listMaterialNames(text)).toEqual(['MFC Grey', 'MFC White']);
  });

  it('ignores the display colour of a drawing program', () => {
    expect(listMaterialNames('L,W,Qty,Material,Color\n716,396,2,MFC,#ff8800')).toEqual(['MFC']);
  });

  it('comes from the heading above a group of rows', () => {
    const text = 'Part,L,W,Qty\n18mm Birch ply\nSide,720,560,2\n6mm MDF\nBack,718,598,1';
    expect(listMaterialNames(text)).toEqual(['18mm Birch ply', '6mm MDF']);
  });

  it('does not come from a part that lacks its sizes', () => {
    expect(listMaterialNames('Part,L,W,Qty\nOak top\nSide,720,560,2')).toEqual([null]);
  });

  it.each([
    [
      'a header with the word material',
      'L;W;Tipo di materiale;Nome del materiale\n720;560;Pannello;Rovere',
      'Rovere',
    ],
    [
      'an unknown header above materials',
      'Part,L,W,Product\nSide,720,560,Oak veneer',
      'Oak veneer',
    ],
    ['a gauge', 'L,W,Material,Gauge\n720,560,Steel,16', 'Steel 16'],
    ['a diameter', 'Length,Diameter,Material\n720,12,Steel', 'Steel 12'],
  ])('is read from %s', (_, text, name) => {
    expect(listMaterialNames(text)).toEqual([name]);
  });

  it('is repeated by a ditto mark', () => {
    const text = 'L,W,Qty,Material\n720,560,2,Birch\n562,500,3,ditto\n564,100,2,〃';
    expect(listMaterialNames(text)).toEqual(['Birch', 'Birch', 'Birch']);
  });

  it('differs between the sections that the descriptions of a welded frame state', () => {
    const text = 'QTY.;DESCRIPTION;LENGTH\n4;TUBE 40 X 40 X 3;720\n2;ANGLE 30 X 30 X 3;500';
    expect(listMaterialNames(text)).toEqual(['40 X 40 X 3', '30 X 30 X 3']);
  });
});

it.each([
  ['2mm ABS', 2],
  ['Oak 0.6 mm', 0.6],
  ['ABS 23x0.8', 0.8],
  ['ABS 1 x 22', 1],
  ['White 22mm', null],
  ['Maple 15/16 x 1/32', null],
])('reads the band type %s as %s mm thick', (name, thicknessMm) => {
  const [part] = readList(`L,W,Qty,Edge L1\n720,560,2,${name}`).parts;
  expect(part.bands[0].bandType).toMatchObject({ name, thicknessMm });
});

it.each(['nil', 'raw', 'no edge'])('leaves an edge marked %s unbanded', word => {
  expect(readList(`L,W,Qty,Edge L1\n720,560,2,${word}`).parts[0].bands).toEqual([]);
});

it('reads a size under B x H with the width first', () => {
  expect(readList('Teil;Maße (B x H);Anzahl\nSide;560 x 720;2').parts).toMatchObject([SIDE]);
});

it('does not import the rows under a Stock heading as parts', () => {
  const { parts, invalidRows } = readList('Part,L,W,Qty\nSide,720,560,2\nStock\nPly,2440,1220,5');
  expect(parts).toMatchObject([SIDE]);
  expect(invalidRows[1].problem).toBe('is stock, under the heading of row 3');
});

it.each([
  ['a second table beside the first', 'L,W,Qty,,L,W,Qty\n720,560,2,,718,598,1', /“L”, “Qty”/],
  ['inches in a column beside feet', 'Length ft,Length in,Qty\n8,6,4', /“Length in”/],
  ['edges that it cannot place', 'L,W,Qty,Edge 1,Edge 2\n720,560,2,x,', /“Edge 1”\.$/],
  ['a band thickness column', 'L,W,Qty,L1,Edge thickness\n720,560,2,x,2', /“Edge thickness”/],
  ['widths in metres', 'Länge [m];Breite;Anzahl\n0,72;0,56;2', /very small/],
  ['a total without a label', 'Part,L,W,Qty\nA,720,560,2\nB,500,300,2\n,1220,860,4', /Row 4/],
  ['a guessed thickness', 'Side\t720\t560\t2\t18', /guessed/],
])('warns of %s', (_, text, warning) => {
  expect(readList(text).warnings).toEqual([expect.stringMatching(warning)]);
});
