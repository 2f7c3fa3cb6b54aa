import type { ById } from '../../services/database/types';
import type {
  BandType,
  Material,
  Offcut,
  Part,
  Project,
  ProjectInput,
  Result,
  StockItem,
} from '../../types';
import { computeInputHash } from '../../utils/jobs';

/** Joins a project with the materials and band types that it uses, in order of first use. */
export function buildProjectInput(
  project: Project,
  parts: Part[],
  stock: StockItem[],
  materialsById: ById<Material>,
  bandTypesById: ById<BandType>,
): ProjectInput {
  const materialIds = new Set([...parts, ...stock].map(record => record.materialId));
  const bandTypeIds = new Set(parts.flatMap(part => part.bands.map(band => band.bandTypeId)));
  return {
    project,
    parts,
    stock,
    materials: [...materialIds].map(id => materialsById[id]),
    bandTypes: [...bandTypeIds].flatMap(id => (id === null ? [] : [bandTypesById[id]])),
  };
}

/** A recut's rack offcut is outside the input, so its reservation is checked separately. */
export function isResultCurrent(
  result: Result,
  input: ProjectInput,
  offcutsById: ById<Offcut>,
): boolean {
  const hasLostOffcut = result.recuts.some(
    ({ source }) =>
      source.kind === 'rack-offcut' &&
      offcutsById[source.offcutId]?.reservedByProjectId !== result.projectId,
  );
  return !hasLostOffcut && result.inputHash === computeInputHash(input);
}
