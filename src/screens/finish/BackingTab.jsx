import { memo, useMemo } from 'react';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { CalculationDetails } from '../../components/results/CalculationDetails.jsx';
import { CollapsibleSection, Section } from '../../components/Section.jsx';
import { createCuttingDiagrams } from '../../utils/finishing/backing/diagrams.js';
import { createSewingSteps, createYardageSteps } from '../../utils/finishing/backing/steps.js';
import { BACKING_FABRIC_FIELDS, BACKING_TYPE_FIELDS, BINDING_FIELDS } from '../../utils/finishing/fields.js';
import { BackOptions } from './BackOptions.jsx';
import { ResultOrPrompt } from './ResultOrPrompt.jsx';

function describeFabric({ inputs, measure }) {
  const widthIn = inputs.type === 'wide' ? inputs.wideBackWidthIn : inputs.usableWidthIn;
  const parts = [
    `${measure.formatLength(widthIn)} wide`,
    inputs.directional && 'one-way',
    (inputs.repeatIn || inputs.crossRepeatIn) && 'repeat matched',
    `${measure.formatLength(inputs.overhangIn)} overhang`,
  ];
  return parts.filter(Boolean).join(' · ');
}

const SewingInstructions = memo(function SewingInstructions({ layout, measure }) {
  return (
    <Section title="Cut and sew the back">
      <CalculationDetails
        result={{
          diagrams: createCuttingDiagrams(layout, measure),
          steps: createSewingSteps(layout, measure),
        }}
      />
    </Section>
  );
});

/** The calculator's answer with a line for the binding. The sections below it replace its tip and sewing steps. */
function createAnswer(backing, binding, measure) {
  const detail = binding.errors
    ? backing.detail
    : `${backing.detail}\nPlus ${measure.formatPurchase(binding.values.buyIn)} for the binding`;
  return { ...backing, detail, tip: null, steps: createYardageSteps(backing.layout, measure) };
}

/** The fields follow `form`. `backing` and `binding` are the results of `deferredForm`, which renders behind it. */
export const BackingTab = memo(function BackingTab({ form, deferredForm, backing, binding }) {
  const { layout } = backing;
  const { measure } = form;
  const answer = useMemo(
    () => (backing.errors ? backing : createAnswer(backing, binding, measure)),
    [backing, binding, measure],
  );

  return (
    <>
      <DeclaredFields
        {...form.getFieldProps(BACKING_TYPE_FIELDS)}
        onChange={(_, type) => form.setValues({ type, layout: 'standard' })}
      />
      <CollapsibleSection
        title="Fabric, print and overhang"
        subtitle={describeFabric(form)}
        isForcedOpen={BACKING_FABRIC_FIELDS.some(field => backing.errors?.[field.name])}
      >
        <DeclaredFields {...form.getFieldProps(BACKING_FABRIC_FIELDS, backing.errors)} />
      </CollapsibleSection>
      <ResultOrPrompt result={answer} />
      {layout && <BackOptions form={form} deferredInputs={deferredForm.inputs} calculatedLayout={layout} />}
      {layout && <SewingInstructions layout={layout} measure={measure} />}
      <Section title="Binding">
        <DeclaredFields {...form.getFieldProps(BINDING_FIELDS, binding.errors)} />
        <ResultOrPrompt result={binding} testID="binding-answer" />
      </Section>
    </>
  );
});
