import type { Material } from '../../types';
import { selectParts } from '../parts/partsSlice';
import { selectStock } from '../stock/stockSlice';
import type { RootState } from '../types';
import { selectMaterialsById } from './materialsSlice';

/** The material that a new part or stock item starts with: the one that the project used last. */
export function selectLatestMaterial(state: RootState, projectId: string): Material | undefined {
  const record = selectParts(state, projectId).at(-1) ?? selectStock(state, projectId).at(-1);
  return record && selectMaterialsById(state)[record.materialId];
}
