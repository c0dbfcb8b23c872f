import { CUT_TYPES } from '../../constants/fabrics.js';
import { MAX_YARDAGE_IN } from '../../constants/limits.js';
import { INCHES_PER_YARD } from '../../constants/units.js';
import { validateFields } from '../fields/validateFields.js';
import { roundPurchase } from '../measure/index.js';
import { isPrecut } from '../stash/fabricAmount.js';
import { QUANTITY_FIELD, validateProperties } from '../stash/fabricForm.js';
import { shoppingItemSchema } from '../storage/schemas/shoppingItem.js';
import { planPurchase } from './planPurchase.js';

/** The values of the item editor. `item` is null for a new item. */
export function createItemFormValues(item, settings) {
  const whole = item && planPurchase({ ...item, shortfall: null }, settings);
  return {
    description: item?.description ?? '',
    cutType: item?.cutType ?? 'yardage',
    lengthIn: item && !isPrecut(item.cutType) ? whole.lengthIn : null,
    quantity: whole?.quantity ?? 1,
    colorFamily: item?.colorFamily ?? null,
    designerLine: item?.designerLine ?? '',
    projectId: item?.projectId ?? null,
  };
}

/**
 * The field for the amount, or null when it is fixed: a pack, calculated precuts, or an item with a purchase.
 * A calculated amount can be raised, but not cut below its need.
 */
export function getAmountField(item, cutType, settings) {
  if (item?.need?.pack || item?.purchases.length > 0) return null;
  if (isPrecut(cutType)) return item?.need ? null : QUANTITY_FIELD;
  const field = { name: 'lengthIn', type: 'yardage', label: 'Amount', max: MAX_YARDAGE_IN };
  if (!item?.need) return field;
  const listedIn = roundPurchase(item.amountYards * INCHES_PER_YARD, settings.buyingUnits);
  return {
    ...field,
    min: roundPurchase(item.need.lengthIn, settings.buyingUnits),
    max: Math.max(field.max, listedIn),
  };
}

/** Changes the cut type, and converts the amount that was typed: ¼ yd becomes one fat quarter. */
export function changeItemCutType(values, cutType) {
  if (!isPrecut(cutType) || isPrecut(values.cutType) || !(values.lengthIn > 0)) return { cutType };
  const { quantity } = planPurchase({ cutType, amountYards: values.lengthIn / INCHES_PER_YARD });
  return { cutType, quantity };
}

/** Returns messages by field name. */
export function validateItemValues(item, values, measure) {
  const amountField = getAmountField(item, values.cutType, measure);
  return {
    ...validateProperties(shoppingItemSchema, ['description', 'designerLine'], values),
    ...(amountField && validateFields([amountField], values, measure)),
  };
}

/** Converts the editor's values to the properties for saveItem. */
export function convertValuesToItem(item, { lengthIn, quantity, ...values }, settings) {
  const amountYards = isPrecut(values.cutType)
    ? quantity * CUT_TYPES[values.cutType].yardsEach
    : lengthIn / INCHES_PER_YARD;
  return {
    ...values,
    ...(getAmountField(item, values.cutType, settings) && { amountYards }),
    description: values.description.trim(),
    designerLine: values.designerLine.trim() || null,
  };
}
