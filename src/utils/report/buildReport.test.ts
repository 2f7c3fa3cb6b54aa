import {
  buildBands,
  buildBandType,
  buildProjectInput,
  type InputOverrides,
} from '../../../tests/support/builders/records';
import { buildSolvedReport, buildSolvedResult } from '../../../tests/support/builders/solved';
import type { StockItem } from '../../types';
import { buildReport, DEFAULT_MINIMUM_OFFCUT_SIZE } from '.';

const PANEL = { lengthMm: 2440, widthMm: 700 };

function buildRackStock(lengthMm: number, widthMm: number): Partial<StockItem> {
  return { lengthMm, widthMm, count: 1, offcutId: 'offcut' };
}

function buildMaterialReport(overrides: InputOverrides) {
  return buildSolvedReport(overrides).materials[0];
}

describe('the figures of a material', () => {
  it('count every copy of a repeated layout', () => {
    const summary = buildMaterialReport({
      parts: [{ ...PANEL, quantity: 3 }],
      stock: [{ priceMinor: 6800 }],
    });
    expect(summary).toMatchObject({
      newStockCount: 3,
      stockCostMinor: 20400,
      cutCount: 3,
      partArea: 3 * 2440 * 700,
      offcutArea: 3 * 2440 * 517,
      wasteArea: 3 * 2440 * 3,
    });
  });

  it('give the yield as part area over stock area', () => {
    expect(buildMaterialReport({ parts: [PANEL] }).yieldPercent).toBeCloseTo((100 * 700) / 1220);
  });

  it('are lengths for a linear material', () => {
    const summary = buildMaterialReport({
      parts: [{ lengthMm: 1500, widthMm: null }],
      stock: [{ widthMm: null }],
    });
    expect(summary).toMatchObject({
      stockArea: 2400,
      partArea: 1500,
      offcutArea: 897,
      wasteArea: 3,
    });
  });

  it('have no cost when stock has no price', () => {
    expect(buildMaterialReport({}).stockCostMinor).toBeNull();
  });

  it('include trim cuts', () => {
    const overrides = { project: { edgeTrimMm: 10 }, parts: [{ lengthMm: 2420, widthMm: 1200 }] };
    expect(buildMaterialReport(overrides).cutCount).toBe(4);
  });

  it('are zero when nothing is placed', () => {
    expect(buildMaterialReport({ stock: [] })).toMatchObject({
      yieldPercent: 0,
      wasteArea: 0,
      badge: null,
    });
  });

  it('list a part whose banding leaves nothing as unplaced', () => {
    const { unplacedParts } = buildMaterialReport({
      bandTypes: [buildBandType({ thicknessMm: 2 })],
      parts: [{ widthMm: 4, quantity: 2, bands: buildBands('band') }],
    });
    expect(unplacedParts).toEqual([{ partId: 'part-1', quantity: 2, reason: 'banding-too-thick' }]);
  });
});

describe('offcuts', () => {
  it.each([
    [1067, 1],
    [1067.5, 0],
  ])('of a %d mm rip number %d at the 150 mm minimum', (widthMm, offcutCount) => {
    expect(buildMaterialReport({ parts: [{ lengthMm: 2440, widthMm }] }).offcuts).toHaveLength(
      offcutCount,
    );
  });

  it('keep their grain when their longer side runs across the sheet', () => {
    const { offcuts } = buildMaterialReport({ parts: [{ lengthMm: 2000, widthMm: 1220 }] });
    expect(offcuts).toMatchObject([{ lengthMm: 1220, widthMm: 437, grain: 'width' }]);
  });

  it('from the rack are used around one that is too small', () => {
    const summary = buildMaterialReport({
      parts: [{ lengthMm: 580, widthMm: 380, quantity: 2 }],
      stock: [{}, buildRackStock(600, 400), buildRackStock(200, 200), buildRackStock(600, 400)],
    });
    expect(summary).toMatchObject({
      newStockCount: 0,
      rackOffcutsUsed: [{ count: 1 }, { count: 1 }],
    });
  });

  it('from the rack are absent from the yield when unused', () => {
    const summary = buildMaterialReport({
      parts: [{ lengthMm: 800, widthMm: 500 }],
      stock: [{}, buildRackStock(200, 200)],
    });
    expect(summary).toMatchObject({ stockArea: 2440 * 1220, rackOffcutsUsed: [], layouts: [{}] });
  });

  it('from the rack are preferred to one sheet of less area', () => {
    const summary = buildMaterialReport({
      parts: [{ lengthMm: 1100, widthMm: 900, quantity: 2 }],
      stock: [{}, buildRackStock(1800, 1000), buildRackStock(1800, 1000)],
    });
    expect(summary.newStockCount).toBe(0);
  });
});

describe('a result whose project was edited', () => {
  function buildEditedReport(edited: InputOverrides) {
    const result = buildSolvedResult(buildProjectInput());
    return buildReport(result, buildProjectInput(edited), DEFAULT_MINIMUM_OFFCUT_SIZE);
  }

  it('stays current and shows a new name and new banding', () => {
    expect(buildEditedReport({ parts: [{ name: 'Top', bands: buildBands(null) }] })).toMatchObject({
      isCurrent: true,
      parts: [{ name: 'Top' }],
      banding: [{ edgeCount: 4 }],
    });
  });

  it('stays current and shows a new price for its only stock size', () => {
    expect(buildEditedReport({ stock: [{ priceMinor: 6800 }] })).toMatchObject({
      isCurrent: true,
      materials: [{ stockCostMinor: 6800 }],
    });
  });

  it('is out of date and shown from its snapshot once a part is deleted', () => {
    expect(buildEditedReport({ parts: [] })).toMatchObject({
      isCurrent: false,
      parts: [{ name: 'Shelf' }],
    });
  });
});
