import type { Offcut, Parsed } from '../../types';
import { indexById } from '../../utils/collections';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { removeOrphans } from '../database/removeOrphans';
import type { ById, Records } from '../database/types';
import type { Backup, BackupProject } from './backupSchema';
import { chooseProjects } from './chooseProjects';
import { isDeepEqual } from './isDeepEqual';

export interface RestoreSummary {
  /** Includes the copies. */
  addedProjectCount: number;
  copiedProjectCount: number;
  skippedProjectCount: number;
  addedMaterialCount: number;
  addedBandTypeCount: number;
  addedOffcutCount: number;
  /** Rack offcuts of the backup that are gone from this device, or would be doubled on it. */
  omittedOffcutCount: number;
  /** Materials and band types that differ on this device, and stay as they are there. */
  differingMaterialCount: number;
}

export interface RestorePlan {
  /** Only records whose ids are new to the device. */
  additions: Omit<Records, 'overviews'>;
  deletedOffcutIds: string[];
  summary: RestoreSummary;
}

function isOnRack(offcut: Offcut | undefined): boolean {
  return offcut?.consumedByResultId === null;
}

function chooseOffcuts(
  backup: Backup,
  local: Records,
  localDeletedIds: Set<string>,
  chosenEntries: Map<string, BackupProject>,
): Offcut[] {
  // While the device's rack holds a piece that a result cut up, its offcuts would double it.
  const uncutSources = new Set(
    backup.offcuts
      .filter(offcut => !isOnRack(offcut) && isOnRack(local.offcuts[offcut.id]))
      .map(offcut => `${offcut.consumedByResultId} ${offcut.materialId}`),
  );
  return backup.offcuts
    .filter(({ id }) => !(id in local.offcuts) && !localDeletedIds.has(id))
    .filter(offcut => !uncutSources.has(`${offcut.sourceResultId} ${offcut.materialId}`))
    .map(offcut => {
      const holder = chosenEntries.get(offcut.reservedByProjectId ?? '');
      const unheldProjectId = isOnRack(offcut) ? null : offcut.reservedByProjectId;
      return { ...offcut, reservedByProjectId: holder?.project.id ?? unheldProjectId };
    });
}

function countDiffering<Item extends { id: string }>(
  items: Item[],
  localItems: ById<Item>,
): number {
  return items.filter(item => item.id in localItems && !isDeepEqual(item, localItems[item.id]))
    .length;
}

/**
 * Computes what `backup` adds to the device. `local.contents` must hold every project that is
 * both on the device and in the backup.
 */
export function planRestore(
  backup: Backup,
  local: Records,
  localDeletedOffcutIds: string[],
): Parsed<RestorePlan> {
  const conflict = backup.materials.find(
    ({ id, kind }) => (local.materials[id]?.kind ?? kind) !== kind,
  );
  if (conflict) {
    return rejectValue(`This backup is damaged: “${conflict.name}” is the wrong kind of material.`);
  }
  const chosenEntries = chooseProjects(backup, local);
  const entries = [...chosenEntries.values()];
  const materials = backup.materials.filter(({ id }) => !(id in local.materials));
  const bandTypes = backup.bandTypes.filter(({ id }) => !(id in local.bandTypes));
  const offcuts = chooseOffcuts(backup, local, new Set(localDeletedOffcutIds), chosenEntries);
  const allOffcuts = { ...local.offcuts, ...indexById(offcuts) };

  return acceptValue({
    additions: {
      projects: indexById(entries.map(entry => entry.project)),
      materials: indexById(materials),
      bandTypes: indexById(bandTypes),
      offcuts: indexById(offcuts),
      contents: Object.fromEntries(
        entries.map(entry => [entry.project.id, removeOrphans(entry, allOffcuts)]),
      ),
    },
    deletedOffcutIds: backup.deletedOffcutIds.filter(id => !(id in allOffcuts)),
    summary: {
      addedProjectCount: entries.length,
      copiedProjectCount: [...chosenEntries.keys()].filter(id => id in local.projects).length,
      skippedProjectCount: backup.projects.length - entries.length,
      addedMaterialCount: materials.length,
      addedBandTypeCount: bandTypes.length,
      addedOffcutCount: offcuts.filter(isOnRack).length,
      omittedOffcutCount: backup.offcuts.filter(
        offcut => isOnRack(offcut) && !isOnRack(allOffcuts[offcut.id]),
      ).length,
      differingMaterialCount:
        countDiffering(backup.materials, local.materials) +
        countDiffering(backup.bandTypes, local.bandTypes),
    },
  });
}
