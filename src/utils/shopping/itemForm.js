import { CUT_TYPES } from '../../constants/fabrics.js';
import { MAX_YARDAGE_IN } from '../../constants/limits.js';
import { INCHES_PER_YARD } from '../../constants/units.js';
import { validateFields } from '../fields/validateFields.js';
import { EPSILON, roundPurchase } from '../measure/index.js';
import { isPrecut } from '../stash/fabricAmount.js';
import { QUANTITY_FIELD, validateProperties } from '../stash/fabricForm.js';
import { shoppingItemSchema } from '../storage/schemas/shoppingItem.js';
import { isNotion } from './demand.js';
import { getCalculatedLengthIn, planPurchase } from './planPurchase.js';

/** The values of the item editor. `item` is null for a new item. */
export function createItemFormValues(item, settings) {
  const kind = item && isNotion(item) ? 'notion' : 'fabric';
  const whole = item && kind === 'fabric' ? planPurchase({ ...item, shortfall: null }, settings) : null;
  return {
    kind,
    description: item?.description ?? '',
    cutType: item?.cutType ?? 'yardage',
    lengthIn: whole && !isPrecut(item.cutType) ? whole.lengthIn : null,
    quantity: whole?.quantity ?? item?.notionCount ?? 1,
    colorFamily: item?.colorFamily ?? null,
    designerLine: item?.designerLine ?? '',
    projectId: item?.projectId ?? null,
  };
}

/**
 * The field for the amount, or null when it is fixed: a pack, calculated precuts, or an item with a purchase.
 * A calculated amount can be raised, but not cut below its need.
 */
export function getAmountField(item, { kind, cutType }, settings) {
  if (kind === 'notion') return QUANTITY_FIELD;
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
  const amountField = getAmountField(item, values, measure);
  return {
    ...validateProperties(shoppingItemSchema, ['description', 'designerLine'], values),
    ...(amountField && validateFields([amountField], values, measure)),
  };
}

function convertAmount(item, { cutType, lengthIn, quantity }, settings) {
  if (isPrecut(cutType)) return { amountYards: quantity * CUT_TYPES[cutType].yardsEach };
  const amountYards = lengthIn / INCHES_PER_YARD;
  const isOverride = item?.need && Math.abs(lengthIn - getCalculatedLengthIn(item.need, settings)) > EPSILON;
  return { amountYards, typedYards: isOverride ? amountYards : null };
}

/** Converts the editor's values to the properties for saveItem. */
export function convertValuesToItem(item, values, settings) {
  const { kind, cutType, colorFamily, projectId, quantity } = values;
  const description = values.description.trim();
  if (kind === 'notion') return { description, projectId, notionCount: quantity };
  return {
    description,
    projectId,
    cutType,
    colorFamily,
    designerLine: values.designerLine.trim() || null,
    ...(getAmountField(item, values, settings) && convertAmount(item, values, settings)),
  };
}
