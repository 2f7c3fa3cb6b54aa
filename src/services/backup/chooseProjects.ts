import computeHash from '@emotion/hash';
import type { CutProgress, ProjectInput } from '../../types';
import { createCopyName } from '../../utils/names';
import { getCopyKey } from '../../utils/report';
import { removeOrphans } from '../database/removeOrphans';
import type { ById, Records } from '../database/types';
import type { Backup, BackupProject } from './backupSchema';
import { isDeepEqual } from './isDeepEqual';

type OwnedRecords = Pick<ProjectInput, 'project' | 'parts' | 'stock'>;

function assignProjectId<Input extends OwnedRecords>(input: Input, projectId: string): Input {
  return {
    ...input,
    project: { ...input.project, id: projectId },
    parts: input.parts.map(part => ({ ...part, projectId })),
    stock: input.stock.map(item => ({ ...item, projectId })),
  };
}

/** The result keeps its id, from which the ids of its offcuts derive, so none is saved twice. */
function copyProject(entry: BackupProject, projectId: string, name: string): BackupProject {
  const { project, result } = entry;
  return {
    ...assignProjectId({ ...entry, project: { ...project, name } }, projectId),
    result: result && {
      ...result,
      projectId,
      snapshot: assignProjectId(result.snapshot, projectId),
    },
  };
}

function indexProgress(cutProgress: CutProgress[]): ById<CutProgress> {
  return Object.fromEntries(cutProgress.map(progress => [getCopyKey(progress), progress]));
}

/** Whether restoring `entry` would give the device's project, apart from the time of its edit. */
function matchesLocalProject(entry: BackupProject, local: Records): boolean {
  const project = local.projects[entry.project.id];
  const content = local.contents[project.id];
  return (
    isDeepEqual({ ...entry.project, updatedAt: project.updatedAt }, project) &&
    isDeepEqual(entry.parts, content.parts) &&
    isDeepEqual(removeOrphans(entry, local.offcuts).stock, content.stock) &&
    isDeepEqual(entry.result, content.result) &&
    isDeepEqual(indexProgress(entry.cutProgress), indexProgress(content.cutProgress))
  );
}

/** Returns the projects that a restore adds, each under the id that it has in the backup. */
export function chooseProjects(backup: Backup, local: Records): Map<string, BackupProject> {
  const chosenEntries = new Map<string, BackupProject>();
  const knownProjects = [
    ...Object.values(local.projects),
    ...backup.projects.map(({ project }) => project),
  ];
  for (const entry of backup.projects) {
    const { id, name } = entry.project;
    if (!(id in local.projects)) {
      chosenEntries.set(id, entry);
    } else if (!matchesLocalProject(entry, local)) {
      // The id derives from the content, so that a second restore finds the copy of the first.
      const copyId = `${id}-${computeHash(JSON.stringify(entry))}`;
      if (!knownProjects.some(project => project.id === copyId)) {
        const copy = copyProject(entry, copyId, createCopyName(name, 'restored', knownProjects));
        knownProjects.push(copy.project);
        chosenEntries.set(id, copy);
      }
    }
  }
  return chosenEntries;
}
