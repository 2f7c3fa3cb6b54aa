import { z } from 'zod';
import type { Parsed } from '../../types';
import { decodeUtf8 } from '../../utils/decodeUtf8';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { TimeSlicer } from '../TimeSlicer';
import { BACKUP_VERSION } from './backupFormat';
import {
  backupHeaderSchema,
  backupOutlineSchema,
  backupProjectSchema,
  type Backup,
  type BackupProject,
} from './backupSchema';
import { findCatalogProblem, findInputProblem, type BackupProblem } from './checkRecords';
import { findResultProblem } from './checkResult';

/** Returns undefined for text that is not JSON. An editor may have added a byte order mark. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\ufeff/, ''));
  } catch {
    return undefined;
  }
}

function rejectInvalidValue(error: z.ZodError, parentPath: PropertyKey[] = []): Parsed<never> {
  const path = z.core.toDotPath([...parentPath, ...error.issues[0].path]);
  return rejectValue(`This backup is damaged: the value at ${path} is missing or not valid.`);
}

async function parseValues(json: unknown, slicer: TimeSlicer): Promise<Parsed<Backup>> {
  const outline = backupOutlineSchema.safeParse(json);
  if (!outline.success) return rejectInvalidValue(outline.error);
  const projects: BackupProject[] = [];
  for (const [index, value] of outline.data.projects.entries()) {
    await slicer.yieldIfDue();
    const entry = backupProjectSchema.safeParse(value);
    if (!entry.success) return rejectInvalidValue(entry.error, ['projects', index]);
    projects.push(entry.data);
  }
  return acceptValue({ ...outline.data, projects });
}

async function findProjectProblem(
  { projects, materials, bandTypes }: Backup,
  slicer: TimeSlicer,
): Promise<BackupProblem> {
  for (const entry of projects) {
    await slicer.yieldIfDue();
    const problem =
      findInputProblem({ ...entry, materials, bandTypes }) ?? findResultProblem(entry);
    if (problem) {
      return `in “${entry.project.name}”, ${problem}`;
    }
  }
  return null;
}

/** Validates a whole backup file: its shape, its references and every stored plan. */
export async function parseBackup(base64: string): Promise<Parsed<Backup>> {
  const slicer = new TimeSlicer();
  const text = decodeUtf8(base64) ?? '';
  await slicer.yieldIfDue();
  const json = parseJson(text);
  if (json === undefined) {
    return rejectValue('This file is not a Ripwise backup, or part of it is missing.');
  }
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) {
    return rejectValue('This file is not a Ripwise backup.');
  }
  if (header.data.version > BACKUP_VERSION) {
    return rejectValue(
      'This backup was made by a newer version of Ripwise. Update the app, then restore it.',
    );
  }
  const backup = await parseValues(json, slicer);
  if (!backup.isValid) return backup;
  const problem =
    findCatalogProblem(backup.value) ?? (await findProjectProblem(backup.value, slicer));
  return problem ? rejectValue(`This backup is damaged: ${problem}.`) : backup;
}
