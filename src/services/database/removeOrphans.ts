import type { Offcut } from '../../types';
import type { ById, ProjectContent } from './types';

/**
 * Removes the records of `content` whose reference is invalid: stock whose offcut is not reserved
 * for the project, and cut progress without a result.
 */
export function removeOrphans<Content extends ProjectContent>(
  content: Content,
  offcutsById: ById<Offcut>,
): Content {
  const stock = content.stock.filter(
    ({ offcutId, projectId }) =>
      offcutId === null || offcutsById[offcutId]?.reservedByProjectId === projectId,
  );
  return {
    ...content,
    stock: stock.length === content.stock.length ? content.stock : stock,
    cutProgress: content.result ? content.cutProgress : [],
  };
}
