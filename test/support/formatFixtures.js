import { z } from 'zod';
import { COLLECTIONS } from '../../src/utils/storage/collections.js';

export const getFixtureDirectory = version => `test/fixtures/format-${version}`;

/** The JSON Schema of what each collection accepts. */
export function describeSchemas() {
  return Object.fromEntries(
    Object.entries(COLLECTIONS).map(([name, { schema }]) => [name, z.toJSONSchema(schema, { io: 'input' })]),
  );
}
