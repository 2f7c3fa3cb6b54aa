import { z } from 'zod';
import type { BandType, Material, Offcut, Part, Project, StockItem } from '../../types';
import { MAX_KERF_MM, MAX_LENGTH_MM, MAX_NAME_LENGTH, MAX_QUANTITY } from '../../utils/limits';

/** Ids are keys of plain objects, so the name of an inherited property is not valid. */
export const idSchema = z
  .string()
  .regex(/^[ -~]{1,200}$/)
  .refine(id => !(id in Object.prototype));

export const indexSchema = z.int().nonnegative();
export const countSchema = z.int().positive();
export const timeSchema = z.iso.datetime();
export const lengthSchema = z.number().nonnegative().max(MAX_LENGTH_MM);
export const dimensionSchema = lengthSchema.positive();
export const kerfSchema = lengthSchema.max(MAX_KERF_MM);
export const priceSchema = z.int().nonnegative().nullable();
export const materialKindSchema = z.enum(['sheet', 'linear']);
export const stockGrainSchema = z.enum(['length', 'width', 'none']);
export const partGrainSchema = z.enum(['fixed', 'free']);
export const sheetEdgeSchema = z.enum(['top', 'bottom', 'left', 'right']);
export const cutDirectionSchema = z.enum(['rip', 'cross', 'best']);
export const objectiveSchema = z.enum(['area', 'cost']);
export const stageLimitSchema = z.literal([2, 3]).nullable();

const nameSchema = z.string().max(MAX_NAME_LENGTH);
const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const projectSchema = z.object({
  id: idSchema,
  name: nameSchema,
  units: z.enum(['mm', 'in_frac', 'in_dec']),
  fractionDenominator: z.literal([16, 32]),
  kerfMm: kerfSchema,
  edgeTrimMm: lengthSchema,
  trimmedEdges: z.array(sheetEdgeSchema),
  endTrimMm: lengthSchema,
  cutDirection: cutDirectionSchema,
  objective: objectiveSchema,
  maxStageCount: stageLimitSchema,
  bandingAllowanceMm: lengthSchema,
  isBandingDeducted: z.boolean(),
  currency: currencySchema,
  nextPartNumber: countSchema,
  createdAt: timeSchema,
  updatedAt: timeSchema,
}) satisfies z.ZodType<Project>;

export const partSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  partNumber: countSchema,
  name: nameSchema,
  materialId: idSchema,
  lengthMm: dimensionSchema,
  widthMm: dimensionSchema.nullable(),
  quantity: countSchema.max(MAX_QUANTITY),
  grain: partGrainSchema,
  bands: z.array(
    z.object({ edge: z.enum(['L1', 'L2', 'W1', 'W2']), bandTypeId: idSchema.nullable() }),
  ),
  sortIndex: z.int(),
}) satisfies z.ZodType<Part>;

export const stockItemSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  materialId: idSchema,
  lengthMm: dimensionSchema,
  widthMm: dimensionSchema.nullable(),
  grain: stockGrainSchema,
  count: countSchema.nullable(),
  priceMinor: priceSchema,
  offcutId: idSchema.nullable(),
}) satisfies z.ZodType<StockItem>;

export const materialSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: materialKindSchema,
  thicknessMm: lengthSchema.nullable(),
  hasGrain: z.boolean(),
  kerfMm: kerfSchema.nullable(),
  trimMm: lengthSchema.nullable(),
}) satisfies z.ZodType<Material>;

export const bandTypeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  widthMm: lengthSchema.nullable(),
  thicknessMm: lengthSchema,
  pricePerMeterMinor: z.number().nonnegative().nullable(),
  currency: currencySchema,
}) satisfies z.ZodType<BandType>;

export const offcutSchema = z.object({
  id: idSchema,
  materialId: idSchema,
  lengthMm: dimensionSchema,
  widthMm: dimensionSchema.nullable(),
  grain: stockGrainSchema,
  sourceProjectId: idSchema.nullable(),
  sourceResultId: idSchema.nullable(),
  reservedByProjectId: idSchema.nullable(),
  consumedByResultId: idSchema.nullable(),
  createdAt: timeSchema,
}) satisfies z.ZodType<Offcut>;
