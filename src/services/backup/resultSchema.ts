import { z } from 'zod';
import type { CutProgress, Job, Layout, Plan, Recut, Result } from '../../types';
import {
  bandTypeSchema,
  countSchema,
  cutDirectionSchema,
  dimensionSchema,
  idSchema,
  indexSchema,
  kerfSchema,
  lengthSchema,
  materialKindSchema,
  materialSchema,
  objectiveSchema,
  partGrainSchema,
  partSchema,
  priceSchema,
  projectSchema,
  sheetEdgeSchema,
  stageLimitSchema,
  stockGrainSchema,
  stockItemSchema,
  timeSchema,
} from './recordSchemas';

const sizeShape = { id: idSchema, lengthMm: dimensionSchema, widthMm: dimensionSchema.nullable() };
const rectangleShape = { x: z.number(), y: z.number(), width: z.number(), height: z.number() };
const layoutCopyShape = { layoutId: idSchema, copyIndex: indexSchema };

const minimumOffcutSizeSchema = z.object({
  lengthMm: z.number().nonnegative(),
  widthMm: z.number().nonnegative(),
  linearLengthMm: z.number().nonnegative(),
});

const jobSchema = z.object({
  kind: materialKindSchema,
  kerfMm: kerfSchema,
  trimMm: lengthSchema,
  trimmedEdges: z.array(sheetEdgeSchema),
  cutDirection: cutDirectionSchema,
  maxStageCount: stageLimitSchema,
  objective: objectiveSchema,
  stock: z.array(
    z.object({
      ...sizeShape,
      grain: stockGrainSchema,
      count: countSchema.nullable(),
      priceMinor: priceSchema,
      isOffcut: z.boolean(),
    }),
  ),
  parts: z.array(z.object({ ...sizeShape, quantity: countSchema, grain: partGrainSchema })),
}) satisfies z.ZodType<Job>;

const layoutSchema = z.object({
  stockItemId: z.string(),
  repeatCount: countSchema,
  placements: z.array(z.object({ ...rectangleShape, partId: z.string(), isRotated: z.boolean() })),
  remainders: z.array(z.object(rectangleShape)),
  cuts: z.array(
    z.discriminatedUnion('kind', [
      z.object({
        kind: z.literal('trim'),
        stepNumber: countSchema,
        edge: sheetEdgeSchema,
        remainingMm: z.number(),
      }),
      z.object({
        kind: z.enum(['rip', 'cross']),
        stepNumber: countSchema,
        sourcePieceNumber: indexSchema,
        edge: z.enum(['top', 'left']),
        pieceMm: z.number(),
      }),
    ]),
  ),
}) satisfies z.ZodType<Layout>;

const planSchema = z.object({
  status: z.enum(['ok', 'partial']),
  objective: objectiveSchema,
  layouts: z.array(layoutSchema),
  unplacedParts: z.array(
    z.object({
      partId: z.string(),
      quantity: countSchema,
      reason: z.enum(['too-large', 'grain', 'no-stock', 'stock-ran-out']),
    }),
  ),
  proof: z.object({
    lowerBound: indexSchema,
    isCountProven: z.boolean(),
    isObjectiveProven: z.boolean(),
    conditions: z.array(z.enum(['first-cut', 'stage-limit'])),
  }),
}) satisfies z.ZodType<Plan>;

const materialPlanSchema = z.object({ materialId: idSchema, job: jobSchema, plan: planSchema });

const recutSchema = materialPlanSchema.extend({
  id: idSchema,
  spoiledPiece: z.object({ ...layoutCopyShape, placementIndex: indexSchema }),
  source: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('plan-offcut'), ...layoutCopyShape, remainderIndex: indexSchema }),
    z.object({ kind: z.literal('rack-offcut'), offcutId: idSchema }),
    z.object({ kind: z.literal('new-stock'), stockItemId: idSchema }),
  ]),
}) satisfies z.ZodType<Recut>;

export const resultSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  inputHash: z.string(),
  snapshot: z.object({
    project: projectSchema,
    parts: z.array(partSchema),
    stock: z.array(stockItemSchema),
    materials: z.array(materialSchema),
    bandTypes: z.array(bandTypeSchema),
  }),
  materialPlans: z.array(materialPlanSchema),
  recuts: z.array(recutSchema),
  offcutSaves: z.array(
    z.object({ materialId: idSchema, minimumOffcutSize: minimumOffcutSizeSchema }),
  ),
  createdAt: timeSchema,
}) satisfies z.ZodType<Result>;

export const cutProgressSchema = z.object({
  ...layoutCopyShape,
  checkedStepNumbers: z.array(countSchema),
}) satisfies z.ZodType<CutProgress>;
