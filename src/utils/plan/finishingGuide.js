import { formatSpacing } from '../finishing/battingAdvice.js';
import { createSewingSteps } from '../finishing/backing/steps.js';
import { describeLayout } from '../finishing/backing/wording.js';
import { getSavedChoices } from '../finishing/choices.js';
import { getChosenBacking, getChosenBatting } from '../finishing/finishPlan.js';
import { createFinishInputs } from '../finishing/inputs.js';
import { describeBiasMethod } from '../piecing/index.js';
import { getSettings } from '../settings/settingsRecord.js';
import { measureTop } from './quiltSize.js';
import { createStep } from './sewingGuide.js';

function createBackingStep({ layout }, measure) {
  return {
    ...createStep(`Make the back: ${describeLayout(layout)}`),
    instructions: createSewingSteps(layout, measure).map(({ text, result }) => `${text}: ${result}.`),
  };
}

function createQuiltingStep({ name, maxSpacingIn }, measure) {
  return {
    ...createStep('Layer and quilt', 'For a longarmer, leave the layers apart and skip this step.'),
    instructions: [
      'Tape the back flat, right side down. Center the batting on it, then the top, right side up.',
      'Baste with safety pins a hand’s width apart.',
      `Quilt from the middle outward. With ${name.toLowerCase()} batting, keep the lines at most ${formatSpacing(maxSpacingIn, measure)} apart.`,
    ],
  };
}

function createBindingStep({ bindingCalculatorKey, stripWidthIn }, measure) {
  const { marking, cutting } = describeBiasMethod(stripWidthIn, measure);
  return {
    ...createStep('Bind the edges'),
    instructions: [
      'Trim the batting and the back even with the top.',
      ...(bindingCalculatorKey === 'binding_bias'
        ? [`Take the binding fabric. ${marking}`, `${cutting}.`]
        : ['If the binding was cut in several lengths, join them on the diagonal.']),
      'Press the binding strip in half along its length, wrong sides together.',
      `Sew it to the front, raw edges even, with a ${measure.formatLength(measure.seamAllowanceIn)} seam. Start along one side, and leave a tail as long as your hand.`,
      'Stop a seam’s width before each corner. Fold the strip up at 45°, then down along the next side, and sew on.',
      'Join the two ends and finish the seam. Turn the fold to the back and stitch it down.',
    ],
  };
}

/** The stage that follows those of createSewingGuide, under the project's choices in the Finish Planner. */
export function createFinishingStage(records, { projectId, design }, measure) {
  const settings = getSettings(records);
  const { widthIn, lengthIn } = measureTop(design, measure);
  const inputs = createFinishInputs(getSavedChoices(records, projectId), { widthIn, lengthIn }, settings);
  return {
    title: 'Finishing',
    steps: [
      createBackingStep(getChosenBacking(inputs, settings), measure),
      createQuiltingStep(getChosenBatting(inputs), measure),
      createBindingStep(inputs, measure),
    ],
  };
}
