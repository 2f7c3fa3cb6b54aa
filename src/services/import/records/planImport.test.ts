import {
  buildBandType,
  buildMaterial,
  buildProject,
  PLYWOOD,
  TIMBER,
} from '../../../../tests/support/builders/records';
import { buildImportTarget, planList, readList } from '../../../../tests/support/importLists';
import { planImport } from './planImport';

const THIN_PLYWOOD = buildMaterial({ id: 'thin', thicknessMm: 6 });

describe('materials', () => {
  function matchMaterial(cells: string, target: Parameters<typeof planList>[1]) {
    return planList(`L,W,Material,Thickness\n720,560,${cells}`, target).parts[0].materialId;
  }

  it('makes two materials of one name at two thicknesses', () => {
    const plan = planList('L,W,Material,Thickness\n500,300,Birch,18\n500,300,birch,6');
    expect(plan.newMaterials.map(material => material.thicknessMm)).toEqual([18, 6]);
  });

  it.each(['BIRCH PLYWOOD,18', 'Birch plywood,0.71"', '18mm birch plywood,'])(
    'matches %s to an existing material',
    cells => {
      expect(matchMaterial(cells, { materials: [THIN_PLYWOOD, PLYWOOD] })).toBe(PLYWOOD.id);
    },
  );

  it('does not guess between two thicknesses', () => {
    expect(matchMaterial('Birch plywood,', { materials: [THIN_PLYWOOD, PLYWOOD] })).toMatch(/^new/);
  });

  it('prefers the thickness that the project uses', () => {
    const target = { materials: [THIN_PLYWOOD, PLYWOOD], usedMaterialIds: [PLYWOOD.id] };
    expect(matchMaterial('Birch plywood,', target)).toBe(PLYWOOD.id);
  });

  it('gives rows without a material the project’s material of their kind', () => {
    const target = { materials: [TIMBER, PLYWOOD], usedMaterialIds: [TIMBER.id, PLYWOOD.id] };
    expect(matchMaterial(',', target)).toBe(PLYWOOD.id);
  });

  it('keeps rows without a material off a material of another thickness', () => {
    const target = { materials: [PLYWOOD], usedMaterialIds: [PLYWOOD.id] };
    expect(matchMaterial(',6', target)).toMatch(/^new/);
  });

  it('uses the material that the user picks', () => {
    const text = 'L,W\n720,560';
    const { key } = planList(text).materialGroups[0];
    const plan = planList(text, { materials: [PLYWOOD] }, { [key]: { materialId: PLYWOOD.id } });
    expect(plan).toMatchObject({ parts: [{ materialId: PLYWOOD.id }], newMaterials: [] });
  });

  it.each([
    ['MDF 18mm', 'free'],
    ['White melamine', 'free'],
    ['Oak veneer MDF', 'fixed'],
    ['Something else', 'fixed'],
  ])('gives parts of the new material %s the grain %s', (name, grain) => {
    expect(planList(`L,W,Material\n720,560,${name}`).parts[0].grain).toBe(grain);
  });
});

describe('band types', () => {
  const bandTypes = [buildBandType({ thicknessMm: 1 })];

  it.each([
    ['white abs (1 x 23)', 0],
    ['White ABS', 0],
    ['White ABS (2 x 23)', 1],
    ['White ABS (1 x 43)', 1],
  ])('%s beside White ABS 1 × 23 creates %d', (cell, count) => {
    expect(planList(`L,W,L1\n720,560,${cell}`, { bandTypes }).newBandTypes).toHaveLength(count);
  });

  it('rejects a row whose bands leave nothing to saw', () => {
    const plan = planList('L,W,L1,L2\n720,4,ABS (2 x 23),ABS (2 x 23)');
    expect(plan).toMatchObject({ parts: [], invalidRows: [{ lineNumber: 2 }] });
  });
});

describe('finished and saw sizes', () => {
  const BANDS = 'ABS (2 x 23),'.repeat(4);
  const createList = (sawSize: string) =>
    `L1,L2,W1,W2,Length,Width,Length - raw,Width - raw\n${BANDS}716,396,${sawSize}`;

  it('imports the finished size when the bands explain the saw size', () => {
    expect(planList(createList('712,392'))).toMatchObject({
      parts: [{ lengthMm: 716, widthMm: 396 }],
      newBandTypes: [{ thicknessMm: 2 }],
      sawSizeMismatches: [],
    });
  });

  it('reports a saw size that the bands do not explain', () => {
    expect(planList(createList('722,402')).sawSizeMismatches).toEqual([
      {
        lineNumber: 2,
        statedSize: { lengthMm: 722, widthMm: 402 },
        computedSize: { sawLengthMm: 712, sawWidthMm: 392 },
      },
    ]);
  });

  it('reports a saw size that the project would not deduct to', () => {
    const project = buildProject({ isBandingDeducted: false });
    expect(planList(createList('712,392'), { project }).sawSizeMismatches).toHaveLength(1);
  });

  it('deducts nothing from saw sizes that the user prefers', () => {
    const { parts } = readList(createList('722,402'), 'mm', { prefersSawSizes: true });
    expect(planImport(parts, buildImportTarget())).toMatchObject({
      value: { parts: [{ lengthMm: 722, widthMm: 402 }], deductedRowCount: 0 },
    });
  });

  it('deducts nothing from saw sizes whose band is named like a thick one', () => {
    const bandTypes = [buildBandType({ thicknessMm: 2 })];
    expect(planList('Cut length,Cut width,L1\n712,392,White ABS', { bandTypes })).toMatchObject({
      deductedRowCount: 0,
    });
  });
});

describe('limits', () => {
  it('counts the parts that the project already has', () => {
    const target = buildImportTarget({ existingParts: Array(5000).fill({ quantity: 1 }) });
    expect(planImport(readList('L,W\n720,560').parts, target)).toMatchObject({
      problem: expect.stringContaining('5,001'),
    });
  });

  it('refuses a different material in each of 201 rows', () => {
    const rows = Array.from({ length: 201 }, (_, index) => `720,560,Note ${index}`);
    const { parts } = readList(['L,W,Material', ...rows].join('\n'));
    expect(planImport(parts, buildImportTarget())).toMatchObject({
      problem: expect.stringContaining('201 materials'),
    });
  });
});
