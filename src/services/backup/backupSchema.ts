import { z } from 'zod';
import { BACKUP_FORMAT } from './backupFormat';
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

/** The fields that every version has, so that a newer file is recognized as such. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const backupProjectSchema = z.object({
  project: projectSchema,
  parts: z.array(partSchema),
  stock: z.array(stockItemSchema),
  result: resultSchema.nullable(),
  cutProgress: z.array(cutProgressSchema),
});

/** Each project is validated apart, with `backupProjectSchema`, so that the work can yield. */
export const backupOutlineSchema = backupHeaderSchema.extend({
  createdAt: timeSchema,
  materials: z.array(materialSchema),
  bandTypes: z.array(bandTypeSchema),
  offcuts: z.array(offcutSchema),
  deletedOffcutIds: z.array(idSchema),
  projects: z.array(z.unknown()),
});

export type BackupProject = z.infer<typeof backupProjectSchema>;

export interface Backup extends z.infer<typeof backupOutlineSchema> {
  projects: BackupProject[];
}
