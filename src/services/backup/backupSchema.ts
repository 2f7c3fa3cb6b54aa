import { z } from 'zod';
import {
  bandTypeSchema,
  idSchema,
  materialSchema,
  offcutSchema,
  partSchema,
  projectSchema,
  stockItemSchema,
  timeSchema,
} from './recordSchemas';
import { cutProgressSchema, resultSchema } from './resultSchema';

export const BACKUP_FORMAT = 'ripwise-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** The fields that every version has, so that a newer file is recognized as such. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

const backupProjectSchema = z.object({
  project: projectSchema,
  parts: z.array(partSchema),
  stock: z.array(stockItemSchema),
  result: resultSchema.nullable(),
  cutProgress: z.array(cutProgressSchema),
});

export const backupSchema = backupHeaderSchema.extend({
  createdAt: timeSchema,
  materials: z.array(materialSchema),
  bandTypes: z.array(bandTypeSchema),
  offcuts: z.array(offcutSchema),
  deletedOffcutIds: z.array(idSchema),
  projects: z.array(backupProjectSchema),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupProject = z.infer<typeof backupProjectSchema>;
