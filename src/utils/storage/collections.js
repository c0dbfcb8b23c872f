import { calculationSchema } from './schemas/calculation.js';
import { fabricSchema } from './schemas/fabric.js';
import { finishPlanSchema } from './schemas/finishPlan.js';
import { chatMessageSchema, supportRequestSchema } from './schemas/messages.js';
import { checklistItemSchema, projectSchema } from './schemas/project.js';
import { quiltPlanSchema } from './schemas/quiltPlan.js';
import { settingsSchema } from './schemas/settings.js';
import { shoppingItemSchema } from './schemas/shoppingItem.js';
import { valueCheckSchema } from './schemas/valueCheck.js';

/**
 * Every stored collection.
 * `isOwnedByProject`: its records are deleted with the project that their `projectId` names.
 * `photoProperties`: the properties that hold the names of photo files.
 * `isDeferred`: it loads after the first screen has rendered.
 */
export const COLLECTIONS = {
  settings: { schema: settingsSchema },
  projects: { schema: projectSchema },
  checklistItems: { schema: checklistItemSchema, isOwnedByProject: true },
  calculations: { schema: calculationSchema, isOwnedByProject: true },
  valueChecks: {
    schema: valueCheckSchema,
    isOwnedByProject: true,
    photoProperties: ['originalPath', 'grayscalePath'],
  },
  finishPlans: { schema: finishPlanSchema, isOwnedByProject: true },
  quiltPlans: { schema: quiltPlanSchema, isOwnedByProject: true, photoProperties: ['thumbnailPath'] },
  fabrics: { schema: fabricSchema, isDeferred: true, photoProperties: ['photoPath', 'thumbnailPath'] },
  shoppingItems: { schema: shoppingItemSchema },
  chatMessages: { schema: chatMessageSchema },
  supportRequests: { schema: supportRequestSchema },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);
