import { z } from 'zod';
import {
  COLOR_FAMILIES,
  CUT_TYPES,
  FABRIC_VALUE_LABELS,
  MAX_DESCRIPTION_LENGTH,
} from '../../../constants/fabrics.js';
import { createEnumSchema, createNullableSchema, createRecordSchema, idSchema } from './common.js';
import { createTextSchema, fabricSchema } from './fabric.js';
import { needSchema } from './need.js';

const sourceSchema = z.object({
  type: z.enum(['calculation', 'finishPlan', 'quiltPlan']),
  id: idSchema,
  role: z.string(),
  // The description of the last sync. The user's edits are kept until it changes.
  description: createNullableSchema(z.string()),
  // The quilt plan's fabric, for a role that does not identify one, such as the binding.
  fabricKey: createNullableSchema(z.string()),
});

const reservationSchema = z.object({
  fabricId: idSchema,
  // Index n is the full-width length reserved from copy n of the fabric. Later copies are untouched.
  lengthsIn: z.array(z.number().nonnegative()).min(1),
  // What other items had reserved from each copy when this one was laid out.
  priorLengthsIn: z.array(z.number().nonnegative()).default([]),
});

const demandShape = {
  // Unrounded, so that it is rounded once, in the buying unit.
  amountYards: z.number().positive(),
  need: createNullableSchema(needSchema),
};

const purchaseSchema = z.object({
  cutType: createEnumSchema(CUT_TYPES).default('yardage'),
  widthIn: z.number().positive(),
  lengthIn: z.number().positive(),
  quantity: fabricSchema.shape.quantity,
  pack: createNullableSchema(z.string()),
  // The stash fabric that the purchase became.
  fabricId: createNullableSchema(idSchema),
  // A cleared purchase has no row on the list, but still supplies its item.
  isCleared: z.boolean().default(false),
});

const supplySchema = z.object({
  cutType: createEnumSchema(CUT_TYPES),
  widthIn: z.number().positive(),
  // The length of a whole copy, and the part of each copy that was free.
  lengthIn: z.number().positive(),
  lengthsIn: z.array(z.number().nonnegative()),
});

const fabricUseSchema = z.object({
  // What was cut.
  need: needSchema,
  // Each fabric as it was before the cut, with what was still to cut at its turn. They reproduce the cutting steps.
  allocations: z.array(z.object({ need: needSchema, supply: supplySchema })),
});

export const shoppingItemSchema = createRecordSchema({
  projectId: createNullableSchema(idSchema),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(1, 'Say what to buy'),
  ...demandShape,
  // Exactly one of these is set. A notion, such as thread, is counted and has no purchases.
  amountYards: createNullableSchema(demandShape.amountYards),
  notionCount: createNullableSchema(fabricSchema.shape.quantity),
  // The amount that the user typed over a calculated one.
  typedYards: createNullableSchema(demandShape.amountYards),
  cutType: createEnumSchema(CUT_TYPES),
  status: z.enum(['to_buy', 'covered', 'bought']),
  colorFamily: createNullableSchema(createEnumSchema(COLOR_FAMILIES)),
  value: createNullableSchema(createEnumSchema(FABRIC_VALUE_LABELS)),
  designerLine: fabricSchema.shape.designerLine,
  source: createNullableSchema(sourceSchema),
  // The fabrics that the source asked to reserve, as opposed to those chosen on the list.
  sourceFabricIds: z.array(idSchema).default([]),
  reservations: z.array(reservationSchema).default([]),
  coveredByStashId: createNullableSchema(idSchema),
  purchases: z.array(purchaseSchema).default([]),
  // What is left to buy when reservations and purchases supply only part of the item.
  shortfall: createNullableSchema(z.object(demandShape)),
  // One entry for each time that the item was marked used.
  uses: z.array(fabricUseSchema).default([]),
  // Only its `uses` remain, so the item has no row.
  isUsed: z.boolean().default(false),
}).refine(item => (item.amountYards === null) !== (item.notionCount === null), {
  message: 'Expected exactly one of amountYards and notionCount',
  path: ['amountYards'],
});
