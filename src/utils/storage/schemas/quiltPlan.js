import { z } from 'zod';
import { BLOCKS, PIECED_BLOCKS } from '../../../constants/blocks.js';
import {
  ARRANGEMENT_LABELS,
  BORDER_PARTS,
  EDGE_CORNERSTONE_LABELS,
  MAX_BLOCKS_PER_SIDE,
  MAX_MIXED_FABRICS,
  PART_LABELS,
  SETTING_LABELS,
} from '../../../constants/quiltPlan.js';
import {
  createEnumSchema,
  createNullableSchema,
  createRecordSchema,
  dimensionSchema,
  idSchema,
  photoNameSchema,
} from './common.js';
import { fabricSchema } from './fabric.js';

const blockCountSchema = z.number().int().min(1).max(MAX_BLOCKS_PER_SIDE);

/** A stash fabric's name and color are copied, so that the plan still stands if the fabric is deleted. */
const fabricChoiceSchema = z.object({
  stashId: createNullableSchema(idSchema),
  name: fabricSchema.shape.name,
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  colorFamily: fabricSchema.shape.colorFamily,
});

const designSchema = z.object({
  blockKey: createEnumSchema(PIECED_BLOCKS),
  alternateKey: createNullableSchema(createEnumSchema(BLOCKS)),
  blockIn: dimensionSchema,
  across: blockCountSchema,
  down: blockCountSchema,
  // While it is set, `across` and `down` are derived from it after each change.
  targetSize: createNullableSchema(z.object({ widthIn: dimensionSchema, lengthIn: dimensionSchema })),
  setting: createEnumSchema(SETTING_LABELS),
  sashingIn: z.literal(0).or(dimensionSchema),
  // These two apply to a straight setting, and `edgeCornerstones` to one on point.
  hasCornerstones: z.boolean(),
  hasOuterSashing: z.boolean(),
  edgeCornerstones: createEnumSchema(EDGE_CORNERSTONE_LABELS),
  // Innermost first.
  borderWidthsIn: z.array(dimensionSchema).max(BORDER_PARTS.length),
  arrangement: createEnumSchema(ARRANGEMENT_LABELS),
  // Clockwise quarter turns added to the arrangement, by "row,column".
  turns: z.record(z.string().regex(/^\d+,\d+$/), z.number().int().min(0).max(3)),
  buysFatQuarters: z.boolean(),
  // The stash id, or else the color, of each fabric whose print must stay upright.
  oneWayFabricKeys: z.array(z.string()).default([]),
  fabrics: z.record(createEnumSchema(PART_LABELS), z.array(fabricChoiceSchema).min(1).max(MAX_MIXED_FABRICS)),
});

/** A project has at most one, and its id is the project's id. */
export const quiltPlanSchema = createRecordSchema({
  projectId: idSchema,
  design: designSchema,
  // Each key contains its step's text, so a step that changes is no longer ticked.
  completedStepKeys: z.array(z.string()).default([]),
  thumbnailPath: createNullableSchema(photoNameSchema),
  isThumbnailStale: z.boolean().default(true),
});
