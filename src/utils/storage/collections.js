import { calculationSchema } from './schemas/calculation.js';
import { checklistItemSchema, projectSchema } from './schemas/project.js';
import { settingsSchema } from './schemas/settings.js';
import { shoppingItemSchema } from './schemas/shoppingItem.js';

/**
 * Every stored collection.
 * `isOwnedByProject`: its records are deleted with the project that their `projectId` names.
 * `isDeferred`: it loads after the first screen has rendered.
 */
export const COLLECTIONS = {
  settings: { schema: settingsSchema },
  projects: { schema: projectSchema },
  checklistItems: { schema: checklistItemSchema, isOwnedByProject: true },
  calculations: { schema: calculationSchema, isOwnedByProject: true },
  shoppingItems: { schema: shoppingItemSchema },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);
