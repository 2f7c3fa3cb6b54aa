import fc from 'fast-check';
import {
  buildBands,
  buildBandType,
  buildMaterial,
  buildProjectInput,
  INCH_FORMAT,
  MILLIMETRE_FORMAT,
} from '../../../../tests/support/builders/records';
import { planList } from '../../../../tests/support/importLists';
import type { BandType, LengthFormat, Material, PartValues } from '../../../types';
import { BAND_EDGES } from '../../../utils/edges';
import { toMillimetres } from '../../../utils/length';
import { collapseWhitespace } from '../../../utils/text';
import { buildPartsCsv } from '.';

const BANDED_DOOR = buildProjectInput({
  parts: [{ name: 'Door', lengthMm: 716, widthMm: 396, bands: buildBands('band') }],
  bandTypes: [buildBandType({ thicknessMm: 2 })],
});

async function getFirstRow(part: Partial<PartValues>, format: LengthFormat = MILLIMETRE_FORMAT) {
  const csv = await buildPartsCsv(buildProjectInput({ parts: [part] }), format);
  return csv.split('\r\n')[1];
}

it('writes a header and one row per part', async () => {
  expect(
    await buildPartsCsv(buildProjectInput({ parts: [{ lengthMm: 562.5 }] }), MILLIMETRE_FORMAT),
  ).toBe(
    '\ufeffPart #,Name,Length (mm),Width (mm),Quantity,Material,Thickness (mm),Grain,Band L1,Band L2,Band W1,Band W2\r\n' +
      '1,Shelf,562.5,300,1,Birch plywood,18,Fixed,,,,\r\n',
  );
});

it('uses semicolons where the decimal separator is a comma', async () => {
  const format = { ...MILLIMETRE_FORMAT, decimalSeparator: ',' } as const;
  expect(await getFirstRow({ lengthMm: 562.5 }, format)).toMatch(/^1;Shelf;562,5;300;/);
});

it.each(['=1+1', '+A1', '-2+3', '@SUM(A1)', '3/4', '007', 'Mar-4'])(
  'keeps the name %s text',
  async name => {
    expect(await getFirstRow({ name })).toContain(`,'${name},`);
  },
);

it('gives a fraction its inch mark, so that it is no date', async () => {
  expect(await getFirstRow({ widthMm: 19.05 }, INCH_FORMAT)).toContain(',"3/4""",');
});

it('adds the saw size where it differs', async () => {
  expect(await buildPartsCsv(BANDED_DOOR, MILLIMETRE_FORMAT)).toMatch(
    /Saw length \(mm\),Saw width \(mm\)\r\n1,Door,716,396,.*,712,392\r\n$/,
  );
});

describe('a round trip', () => {
  // The steps are 1/40,000 mm, 0.001 mm, 0.5 mm, 0.001" and 1/64".
  const generateLength = (minMm: number, maxMm: number) =>
    fc.constantFrom(1, 40, 20_000, 1016, 15_875).chain(step =>
      fc
        .integer({
          min: Math.ceil((minMm * 40_000) / step),
          max: Math.floor((maxMm * 40_000) / step),
        })
        .map(count => toMillimetres(count * step)),
    );
  const edgeCaseNameArbitrary = fc.constantFrom(
    ...[
      '=1+1',
      "'=1",
      "'90s",
      '3/4',
      'Total',
      'n/a',
      '-',
      'x',
      'No',
      'Length',
      '"A", b; c',
      'Oak (2 x 4)',
      'Полка ⅜',
    ],
  );
  const nameArbitrary = fc
    .oneof(edgeCaseNameArbitrary, fc.string(), fc.string({ unit: 'grapheme' }))
    .map(name => collapseWhitespace(name).normalize('NFC'));
  const recordNameArbitrary = nameArbitrary.filter(name => name !== '');
  const uniqueByName = {
    minLength: 1,
    maxLength: 3,
    selector: (record: { name: string }) => record.name.toLowerCase(),
  };
  const materialsArbitrary = fc.uniqueArray(
    fc.record({
      name: recordNameArbitrary,
      kind: fc.constantFrom('sheet', 'linear'),
      thicknessMm: fc.option(generateLength(0.5, 60)),
    }),
    uniqueByName,
  );
  const bandTypesArbitrary = fc.uniqueArray(
    fc.record({
      name: recordNameArbitrary,
      thicknessMm: generateLength(0, 9),
      widthMm: fc.option(generateLength(1, 60)),
    }),
    uniqueByName,
  );
  const partsArbitrary = fc.array(
    fc.record({
      name: nameArbitrary,
      lengthMm: generateLength(20, 10_000),
      widthMm: generateLength(20, 10_000),
      quantity: fc.integer({ min: 1, max: 9999 }),
      grain: fc.constantFrom('fixed', 'free'),
      materialIndex: fc.nat(),
      bandChoices: fc.array(fc.option(fc.option(fc.nat()), { nil: undefined, freq: 2 }), {
        minLength: 4,
        maxLength: 4,
      }),
    }),
    { minLength: 1, maxLength: 8 },
  );
  const formatArbitrary = fc.record({
    units: fc.constantFrom('mm', 'in_frac', 'in_dec'),
    fractionDenominator: fc.constantFrom(16, 32),
    decimalSeparator: fc.constantFrom('.', ','),
  });
  const inputArbitrary = fc
    .tuple(partsArbitrary, materialsArbitrary, bandTypesArbitrary, fc.boolean())
    .map(([drafts, materialValues, bandValues, isBandingDeducted]) => {
      const materials = materialValues.map((values, index) =>
        buildMaterial({ ...values, id: `m${index}` }),
      );
      const bandTypes = bandValues.map((values, index) =>
        buildBandType({ ...values, id: `b${index}` }),
      );
      const parts = drafts.map(({ materialIndex, bandChoices, ...values }) => {
        const material = materials[materialIndex % materials.length];
        const bands = BAND_EDGES.flatMap((edge, index) => {
          const choice = bandChoices[index];
          const bandTypeId = typeof choice === 'number' ? `b${choice % bandTypes.length}` : null;
          return choice === undefined ? [] : [{ edge, bandTypeId }];
        });
        const shape = material.kind === 'linear' ? { widthMm: null } : { bands };
        return { ...values, ...shape, materialId: material.id };
      });
      return buildProjectInput({ project: { isBandingDeducted }, parts, materials, bandTypes });
    });

  /** Replaces ids with the values that a file carries. */
  function describeParts(parts: PartValues[], materials: Material[], bandTypes: BandType[]) {
    return parts.map(({ name, lengthMm, widthMm, quantity, grain, materialId, bands }) => {
      const material = materials.find(({ id }) => id === materialId)!;
      return {
        part: [name, lengthMm, widthMm, quantity, grain],
        material: [material.name, material.kind, material.thicknessMm],
        bands: bands.map(({ edge, bandTypeId }) => {
          const bandType = bandTypes.find(({ id }) => id === bandTypeId);
          return [edge, bandType?.name, bandType?.thicknessMm, bandType?.widthMm];
        }),
      };
    });
  }

  it('gives the same parts, materials and bands on another device', async () => {
    await fc.assert(
      fc.asyncProperty(inputArbitrary, formatArbitrary, async (input, format) => {
        const plan = planList(await buildPartsCsv(input, format), { project: input.project });
        expect(describeParts(plan.parts, plan.newMaterials, plan.newBandTypes)).toEqual(
          describeParts(input.parts, input.materials, input.bandTypes),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('creates no material or band type on the same device', async () => {
    await fc.assert(
      fc.asyncProperty(inputArbitrary, formatArbitrary, async (input, format) => {
        const plan = planList(await buildPartsCsv(input, format), input);
        expect(input.parts).toMatchObject(plan.parts);
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  it('does not deduct banding twice', async () => {
    expect(planList(await buildPartsCsv(BANDED_DOOR, MILLIMETRE_FORMAT))).toMatchObject({
      parts: [{ lengthMm: 716, widthMm: 396 }],
      sawSizeMismatches: [],
    });
  });
});
