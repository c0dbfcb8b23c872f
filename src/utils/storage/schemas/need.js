import { z } from 'zod';
import { createNullableSchema } from './common.js';

/** Cut sizes. `widthIn` runs from selvage to selvage, except that a joinable piece's is its strip width. */
const pieceSchema = z.object({
  widthIn: z.number().positive(),
  lengthIn: z.number().positive(),
  count: z.number().int().positive(),
  label: z.string().optional(),
  // A joinable piece may be sewn from shorter strips. Each join consumes `joinLossIn`.
  joinable: z.boolean().optional(),
  joinLossIn: z.number().nonnegative().optional(),
});

export const needSchema = z.object({
  // Names the fabric for the user, and is unique within one source.
  role: z.string().min(1),
  kind: z.enum(['pieces', 'panels', 'batting']),
  // The exact length needed at `fabricWidthIn`, without the squaring allowance.
  lengthIn: z.number().positive(),
  fabricWidthIn: z.number().positive(),
  // The number of separate lengths, each of which gets a squaring allowance.
  lengthCount: z.number().int().positive(),
  pieces: z.array(pieceSchema),
  directional: z.boolean(),
  // The name of the package, for batting that is not bought by length.
  pack: createNullableSchema(z.string()),
});
