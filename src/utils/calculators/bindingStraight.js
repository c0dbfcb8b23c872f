import { countJoinedStrips, getJoinedLengthIn } from '../cutting/index.js';
import { ceilCount, formatCount } from '../measure/index.js';
import { createBuyStep, createFabricNeed, getYardageValues } from '../needs/fabricNeed.js';
import { createJoinablePiece } from '../piecing/index.js';
import { createBindingLengthStep, getBindingLengthIn } from './bindingLength.js';
import { BINDING_STRIP_FIELD, CUTTING_SETTING_NAMES, QUILT_SIZE_FIELDS } from './commonFields.js';
import { createNeedStep } from './commonSteps.js';
import { createStraightBindingDiagrams } from './diagrams/bindingDiagrams.js';

export const bindingStraight = {
  key: 'binding_straight',
  title: 'Straight binding',
  group: 'Finishing',
  summary: 'Strips and yardage, joins counted',
  keywords: ['bind', 'edge', 'double fold', 'French fold', 'cross grain', 'WOF'],
  motif: 'boundEdge',
  fields: [...QUILT_SIZE_FIELDS, BINDING_STRIP_FIELD],
  settingNames: CUTTING_SETTING_NAMES,

  compute(inputs, measure) {
    const { stripWidthIn } = inputs;
    const { usableWidthIn, formatLength } = measure;
    const bindingLengthIn = getBindingLengthIn(inputs);
    // Each diagonal join consumes one strip width.
    const getYieldIn = count => getJoinedLengthIn(count, usableWidthIn, stripWidthIn);
    const strips = countJoinedStrips(bindingLengthIn, usableWidthIn, stripWidthIn);
    const stripsIgnoringJoins = ceilCount(bindingLengthIn / usableWidthIn);
    const piece = { widthIn: stripWidthIn, lengthIn: bindingLengthIn, count: 1 };
    const need = createFabricNeed({
      role: 'Binding',
      lengthIn: strips * stripWidthIn,
      fabricWidthIn: usableWidthIn,
      pieces: [createJoinablePiece(piece, 'diagonal', measure)],
    });
    const yardage = getYardageValues(need, measure);

    return {
      values: { bindingLengthIn, strips, joinedLengthIn: getYieldIn(strips), ...yardage },
      headline: `Buy ${measure.formatPurchase(yardage.buyIn)}`,
      detail: `${formatCount(strips, 'strip')} cut ${formatLength(stripWidthIn)} wide · ${formatLength(bindingLengthIn)} of binding`,
      diagrams: createStraightBindingDiagrams({ strips, stripWidthIn }, measure),
      steps: [
        createBindingLengthStep(inputs, measure),
        {
          text: `Strips of ${formatLength(usableWidthIn)}, less ${formatLength(stripWidthIn)} at each diagonal join`,
          result: `${formatLength(getYieldIn(strips))} from ${formatCount(strips, 'strip')}`,
        },
        createNeedStep(`${strips} × ${formatLength(stripWidthIn)}`, need, measure),
        createBuyStep(need, measure),
      ],
      needs: [need],
      tip:
        stripsIgnoringJoins < strips
          ? `Some charts stop at ${stripsIgnoringJoins}, but once joined those make only ${formatLength(getYieldIn(stripsIgnoringJoins))}.`
          : null,
    };
  },
};
