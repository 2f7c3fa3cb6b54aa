import fc from 'fast-check';
import { createOptimizedStore, type ProjectStore } from '../../../tests/support/store/projectStore';
import { sumBy } from '../../utils/collections';
import { getStockArea } from '../../utils/report';
import { saveOffcuts, undoSaveOffcuts } from '../offcuts/saveOffcutsThunks';
import { recutPiece, undoRecut } from './recutThunks';

const commandArbitrary = fc.record({
  kind: fc.constantFrom('recut', 'recut', 'undo-recut', 'save', 'undo-save'),
  index: fc.nat(50),
});

async function runCommand(project: ProjectStore, { kind, index }: { kind: string; index: number }) {
  const { dispatch, projectId, materialId } = project;
  const { layouts, recuts } = project.getReport();
  if (kind === 'recut') {
    const { id: layoutId, layout } = layouts[index % layouts.length];
    const copyIndex = index % layout.repeatCount;
    const placementIndex = index % layout.placements.length;
    await dispatch(recutPiece(projectId, { layoutId, copyIndex, placementIndex }));
  } else if (kind === 'undo-recut' && recuts.length > 0) {
    dispatch(undoRecut(projectId, recuts[index % recuts.length].id));
  } else if (kind === 'save') {
    dispatch(saveOffcuts(projectId, materialId));
  } else if (kind === 'undo-save') {
    dispatch(undoSaveOffcuts(projectId, materialId));
  }
}

it('leaves exactly the uncut material on the rack after any recuts, saves and undos', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 16, size: 'max' }), async commands => {
      const project = await createOptimizedStore({
        parts: [
          { lengthMm: 1500, widthMm: 700, quantity: 2 },
          { lengthMm: 600, widthMm: 300, quantity: 2 },
        ],
      });
      const initialRack = [
        project.addRackOffcut({ lengthMm: 1900, widthMm: 1100 }),
        project.addRackOffcut(),
      ];
      for (const command of [...commands, { kind: 'save', index: 0 }]) {
        await runCommand(project, command);
      }

      const { isCurrent, materials } = project.getReport();
      const usedArea = sumBy(materials[0].rackOffcutsUsed, ({ stock }) => getStockArea(stock));
      expect(isCurrent).toBe(true);
      expect(sumBy(project.getRack(), getStockArea)).toBe(
        sumBy(initialRack, getStockArea) - usedArea + materials[0].offcutArea,
      );
    }),
    { seed: 6, numRuns: 40 },
  );
});
