import {
  buildBands,
  buildBandType,
  buildMaterial,
  buildProjectInput,
  PLYWOOD,
  TIMBER,
  type InputOverrides,
} from '../../../tests/support/builders/records';
import { buildJobs, computeInputHash } from '.';

describe('buildJobs', () => {
  it('gives each material only its own parts and stock', () => {
    const jobs = buildJobs(
      buildProjectInput({ parts: [{}, { widthMm: null }], stock: [{ widthMm: null }, {}] }),
    );
    expect(jobs).toMatchObject([
      { materialId: PLYWOOD.id, job: { parts: [{ id: 'part-1' }], stock: [{ id: 'stock-2' }] } },
      { materialId: TIMBER.id, job: { parts: [{ id: 'part-2' }], stock: [{ id: 'stock-1' }] } },
    ]);
  });

  it("lets a material's kerf and trim of zero override the project's", () => {
    const glass = buildMaterial({ id: 'glass', kerfMm: 0, trimMm: 0 });
    const jobs = buildJobs(
      buildProjectInput({
        project: { edgeTrimMm: 10 },
        materials: [PLYWOOD, glass],
        parts: [{}, { materialId: glass.id }],
      }),
    );
    expect(jobs).toMatchObject([
      { job: { kerfMm: 3, trimMm: 10 } },
      { job: { kerfMm: 0, trimMm: 0 } },
    ]);
  });

  it('trims linear stock by the end trim at both ends', () => {
    const project = { edgeTrimMm: 10, endTrimMm: 5, trimmedEdges: [] };
    const [{ job }] = buildJobs(buildProjectInput({ project, parts: [{ widthMm: null }] }));
    expect(job).toMatchObject({ trimMm: 5, trimmedEdges: ['left', 'right'] });
  });

  it('passes saw sizes, and omits a part that has none', () => {
    const bands = buildBands('band');
    const [{ job }] = buildJobs(
      buildProjectInput({
        bandTypes: [buildBandType({ thicknessMm: 2 })],
        parts: [
          { lengthMm: 716, widthMm: 396, bands },
          { widthMm: 3, bands },
        ],
      }),
    );
    expect(job.parts).toMatchObject([{ id: 'part-1', lengthMm: 712, widthMm: 392 }]);
  });
});

describe('computeInputHash', () => {
  const BASE: InputOverrides = {
    project: { edgeTrimMm: 10 },
    bandTypes: [buildBandType({ thicknessMm: 0 }), buildBandType({ id: 'thick', thicknessMm: 2 })],
  };
  function computeHashWith(changes: InputOverrides): string {
    const project = { ...BASE.project, ...changes.project };
    return computeInputHash(buildProjectInput({ ...BASE, ...changes, project }));
  }

  it.each<[string, InputOverrides]>([
    ['a part size', { parts: [{ lengthMm: 560.5 }] }],
    ['a quantity', { parts: [{ quantity: 2 }] }],
    ['the grain of a part', { parts: [{ grain: 'free' }] }],
    ['a band with thickness', { parts: [{ bands: buildBands('thick') }] }],
    ['a stock count', { stock: [{ count: 3 }] }],
    ['the kerf', { project: { kerfMm: 3.2 } }],
    ["a material's kerf", { materials: [buildMaterial({ kerfMm: 0 })] }],
    ['the trimmed edges', { project: { trimmedEdges: ['top'] } }],
    ['the first cut', { project: { cutDirection: 'rip' } }],
    ['the stage limit', { project: { maxStageCount: 2 } }],
    ['the objective', { project: { objective: 'cost' } }],
  ])('changes with %s', (_name, changes) => {
    expect(computeHashWith(changes)).not.toBe(computeHashWith({}));
  });

  it.each<[string, InputOverrides]>([
    ['a part name', { parts: [{ name: 'Top' }] }],
    ['a material name', { materials: [buildMaterial({ name: 'Poplar' })] }],
    ['a band without thickness', { parts: [{ bands: buildBands('band') }] }],
    ['the price of the only stock size', { stock: [{ priceMinor: 5000 }] }],
    ['the banding allowance', { project: { bandingAllowanceMm: 50 } }],
    ['the display units', { project: { units: 'in_frac' } }],
    [
      'the order of the trimmed edges',
      { project: { trimmedEdges: ['right', 'left', 'bottom', 'top'] } },
    ],
    ['the end trim of a project without lengths', { project: { endTrimMm: 5 } }],
    ['stock of a material without parts', { stock: [{}, { widthMm: null }] }],
  ])('ignores %s', (_name, changes) => {
    expect(computeHashWith(changes)).toBe(computeHashWith({}));
  });

  it('changes with a price when there are several stock sizes', () => {
    const halfSheet = { lengthMm: 1220 };
    expect(computeHashWith({ stock: [{ priceMinor: 5000 }, halfSheet] })).not.toBe(
      computeHashWith({ stock: [{ priceMinor: 6000 }, halfSheet] }),
    );
  });

  it('ignores the order of parts and stock', () => {
    const input = buildProjectInput({
      parts: [{}, { widthMm: null }, { lengthMm: 700 }],
      stock: [{}, { lengthMm: 2800 }, { priceMinor: 100 }],
    });
    const reversed = {
      ...input,
      parts: [...input.parts].reverse(),
      stock: [...input.stock].reverse(),
    };
    expect(computeInputHash(reversed)).toBe(computeInputHash(input));
  });
});
