import { z } from 'zod';
import { SETTING_FIELDS, SETTINGS_ID } from '../../../constants/settings.js';
import { UNIT_SYSTEMS } from '../../../constants/units.js';
import { EPSILON } from '../../measure/index.js';

export const settingValuesSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  buyingUnits: z.enum(UNIT_SYSTEMS),
  ...Object.fromEntries(
    SETTING_FIELDS.map(({ name, min, max }) => [
      name,
      z
        .number()
        .min(min - EPSILON)
        .max(max + EPSILON),
    ]),
  ),
});

export const settingsSchema = settingValuesSchema.extend({ id: z.literal(SETTINGS_ID) });
