import type { Catalog, ProjectContent, ProjectOverview } from '../../services/database/types';
import type { Project, ProjectInput } from '../../types';
import { sumBy } from '../../utils/collections';
import { createResultOverview } from '../../utils/report/resultOverview';
import { buildProjectInput, isResultCurrent } from './projectInput';

export function buildOverview(
  input: ProjectInput,
  result: ProjectOverview['result'],
  isCurrent: boolean,
): ProjectOverview {
  return {
    partCount: sumBy(input.parts, part => part.quantity),
    materialIds: input.materials.map(material => material.id),
    bandTypeIds: input.bandTypes.map(bandType => bandType.id),
    result,
    isOutOfDate: result !== null && !isCurrent,
    needsRefresh: false,
  };
}

/** Derives the overview of a project that is not loaded into the state. */
export function buildStoredOverview(
  project: Project,
  { parts, stock, result }: ProjectContent,
  catalog: Pick<Catalog, 'materials' | 'bandTypes' | 'offcuts'>,
): ProjectOverview {
  const input = buildProjectInput(project, parts, stock, catalog.materials, catalog.bandTypes);
  return result
    ? buildOverview(
        input,
        createResultOverview(result),
        isResultCurrent(result, input, catalog.offcuts),
      )
    : buildOverview(input, null, false);
}
