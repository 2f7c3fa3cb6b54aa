import {
  createRecutStore,
  LARGE_OFFCUT,
  NARROW_PANEL,
  PIECE,
  WIDE_PANEL,
} from '../../../tests/support/store/recuts';

describe('the source of a replacement', () => {
  it('is an offcut of the plan before one on the rack', async () => {
    const { markSpoiled, addRackOffcut, getSources } = await createRecutStore(NARROW_PANEL);
    addRackOffcut({ lengthMm: 2440, widthMm: 400 });
    await markSpoiled();
    expect(getSources()).toMatchObject([{ kind: 'plan-offcut' }]);
  });

  it('is the smallest rack offcut that holds it, before new stock', async () => {
    const { markSpoiled, addRackOffcut, getSources } = await createRecutStore(WIDE_PANEL);
    addRackOffcut(LARGE_OFFCUT);
    const { id } = addRackOffcut({ lengthMm: 2440, widthMm: 800 });
    await markSpoiled();
    expect(getSources()).toEqual([{ kind: 'rack-offcut', offcutId: id }]);
  });

  it('is never an offcut with the wrong grain', async () => {
    const { markSpoiled, addRackOffcut, getSources } = await createRecutStore(WIDE_PANEL);
    addRackOffcut({ ...LARGE_OFFCUT, grain: 'width' });
    await markSpoiled();
    expect(getSources()).toMatchObject([{ kind: 'new-stock' }]);
  });

  it('is never an offcut that another project has reserved', async () => {
    const { markSpoiled, addRackOffcut, reserveElsewhere, getSources } =
      await createRecutStore(WIDE_PANEL);
    reserveElsewhere(addRackOffcut(LARGE_OFFCUT).id);
    await markSpoiled();
    expect(getSources()).toMatchObject([{ kind: 'new-stock' }]);
  });

  it('is never a saved offcut of the plan that another project has reserved', async () => {
    const { markSpoiled, savePlanOffcuts, getRack, reserveElsewhere, getSources } =
      await createRecutStore(NARROW_PANEL);
    savePlanOffcuts();
    reserveElsewhere(getRack()[0].id);
    await markSpoiled();
    expect(getSources()).toMatchObject([{ kind: 'new-stock' }]);
  });

  it('is never the source of an earlier recut', async () => {
    const project = await createRecutStore({
      parts: [{ lengthMm: 2440, widthMm: 800, quantity: 2 }],
    });
    project.addRackOffcut(LARGE_OFFCUT);
    await project.markSpoiled();
    await project.markSpoiled({ ...PIECE, copyIndex: 1 });
    expect(project.getSources()).toMatchObject([{ kind: 'rack-offcut' }, { kind: 'new-stock' }]);
  });

  it('is never more stock than its count', async () => {
    const { markSpoiled, getReport } = await createRecutStore({
      ...WIDE_PANEL,
      stock: [{ count: 2 }],
    });
    await markSpoiled();
    expect(await markSpoiled({ ...PIECE, layoutId: getReport().recuts[0].id })).toMatchObject({
      isValid: false,
      problem: expect.stringContaining('#1 Shelf'),
    });
  });

  it('can be an offcut of a length', async () => {
    const { markSpoiled, getSummary } = await createRecutStore({
      parts: [{ lengthMm: 800, widthMm: null }],
      stock: [{ widthMm: null }],
    });
    await markSpoiled();
    expect(getSummary()).toMatchObject({ newStockCount: 1, offcuts: [{ lengthMm: 794 }] });
  });
});
