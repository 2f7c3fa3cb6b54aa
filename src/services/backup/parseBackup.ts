import { z } from 'zod';
import type { Parsed } from '../../types';
import { decodeUtf8 } from '../../utils/decodeUtf8';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { BACKUP_VERSION, backupHeaderSchema, backupSchema, type Backup } from './backupSchema';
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

function findProjectProblem({ projects, materials, bandTypes }: Backup): BackupProblem {
  for (const entry of projects) {
    const problem =
      findInputProblem({ ...entry, materials, bandTypes }) ?? findResultProblem(entry);
    if (problem) {
      return `in “${entry.project.name}”, ${problem}`;
    }
  }
  return null;
}

/** Validates a whole backup file: its shape, its references and every stored plan. */
export function parseBackup(base64: string): Parsed<Backup> {
  const json = parseJson(decodeUtf8(base64) ?? '');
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
  const backup = backupSchema.safeParse(json);
  if (!backup.success) {
    const path = z.core.toDotPath(backup.error.issues[0].path);
    return rejectValue(`This backup is damaged: the value at ${path} is missing or not valid.`);
  }
  const problem = findCatalogProblem(backup.data) ?? findProjectProblem(backup.data);
  return problem ? rejectValue(`This backup is damaged: ${problem}.`) : acceptValue(backup.data);
}
