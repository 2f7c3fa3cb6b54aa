import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { Parsed } from '../../types';
import { acceptValue, rejectValue } from '../../utils/parsed';
import type { Records } from '../database/types';
import type { SharedFile } from '../types';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTES,
} from './backupFormat';
import type { Backup } from './backupSchema';

/** `2026-03-02`, in the device's time zone. */
function formatLocalDate(date: Date): string {
  const fields = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return fields.map(field => String(field).padStart(2, '0')).join('-');
}

/** `records` must hold the content of every project. A file too large to restore is refused. */
export function createBackupFile(
  records: Records,
  deletedOffcutIds: string[],
  date: Date,
): Parsed<SharedFile> {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: date.toISOString(),
    materials: Object.values(records.materials),
    bandTypes: Object.values(records.bandTypes),
    offcuts: Object.values(records.offcuts),
    deletedOffcutIds: deletedOffcutIds.filter(id => !(id in records.offcuts)),
    projects: Object.values(records.projects).map(project => {
      const { parts, stock, result, cutProgress } = records.contents[project.id];
      return { project, parts, stock, result, cutProgress };
    }),
  };
  const content = JSON.stringify(backup);
  if (utf8fromString(content).length > MAX_BACKUP_BYTE_COUNT) {
    return rejectValue(
      `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB, and your projects need more. Delete some finished projects, then try again.`,
    );
  }
  const fileName = `Ripwise backup ${formatLocalDate(date)}.json`;
  return acceptValue({ fileName, mimeType: 'application/json', content, encoding: 'utf8' });
}
