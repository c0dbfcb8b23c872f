import { createTermSet } from '../language/terms.js';

/** What a quilt is made of changes nothing that follows from its size. */
const PIECING_TERMS = createTermSet('block square hst qst geese triangle patch seam');

/** Whether `mention` only repeats `values`, as a bed's name, "20 blocks", "two borders" or "jelly roll" may. */
export function isRedundant(mention, values) {
  const impliedCounts = [values.across * values.down, values['borders.widthIn']?.length];
  if (mention.kind === 'precut') return mention.sides.some(side => side.value === values.stripWidthIn);
  return mention.kind === 'bed' || (mention.isCount && impliedCounts.includes(mention.value));
}

/**
 * Whether `mention`, which fits no input of `calculator`, can be left out without asking: the "12 in blocks",
 * "30 blocks", "jelly roll" or "$12 a yard" in a question on finishing a quilt of a known size.
 */
export function isIncidental(mention, calculator, values) {
  if (calculator.group !== 'Finishing' || !values.widthIn || !values.lengthIn || mention.error) return false;
  if (mention.kind === 'precut') return /^(\w+ )?(quilt|top)\b/.test(mention.textAfter);
  return mention.isCount || mention.kind === 'money' || PIECING_TERMS.has(mention.termsAfter[0]);
}
