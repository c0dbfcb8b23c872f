import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card.jsx';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { LabeledControl } from '../../components/fields/FieldFrame.jsx';
import { SegmentedControl } from '../../components/fields/SegmentedControl.jsx';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { AnswerCard } from '../../components/results/AnswerCard.jsx';
import { Steps } from '../../components/results/Steps.jsx';
import { Section } from '../../components/Section.jsx';
import { QUILTING_DENSITIES } from '../../constants/battingTypes.js';
import { SPACING } from '../../constants/theme.js';
import {
  explainBatting,
  formatSpacing,
  suggestBattings,
  summarizeBatting,
} from '../../utils/finishing/battingAdvice.js';
import { BATTING_QUESTION_FIELDS, BATTING_SIZE_FIELDS } from '../../utils/finishing/fields.js';
import { getChosenBatting } from '../../utils/finishing/finishPlan.js';
import { OptionCard } from './OptionCard.jsx';
import { ResultOrPrompt } from './ResultOrPrompt.jsx';

const RANK_LABELS = ['Best match', 'Runner-up'];

export const BattingTab = memo(function BattingTab({ form, batting }) {
  const { inputs, measure } = form;
  const chosenBatting = getChosenBatting(inputs);
  const spacing = formatSpacing(QUILTING_DENSITIES[inputs.density].spacingIn, measure);

  return (
    <>
      {BATTING_QUESTION_FIELDS.map(({ name, label, options }) => (
        <LabeledControl
          key={name}
          label={name === 'density' ? `${label} Lines up to ${spacing} apart` : label}
        >
          <SegmentedControl
            label={label}
            options={options}
            value={inputs[name]}
            onChange={value => form.setValues({ [name]: value, battingKey: null })}
          />
        </LabeledControl>
      ))}
      <AnswerCard headline={chosenBatting.name} detail={batting.headline} />
      <ListCard>
        <Steps steps={explainBatting(chosenBatting, inputs, measure)} />
      </ListCard>
      <View role="radiogroup" aria-label="Batting" style={styles.options}>
        {suggestBattings(inputs).map((suggestion, rank) => (
          <OptionCard
            key={suggestion.key}
            title={suggestion.name}
            subtitle={summarizeBatting(suggestion, measure)}
            badge={RANK_LABELS[rank]}
            isSelected={suggestion.key === chosenBatting.key}
            onPress={() => form.setValues({ battingKey: suggestion.key })}
          />
        ))}
      </View>
      <PerleNote>
        Brands differ, so check that the label allows quilting {spacing} apart.
        {inputs.use === 'baby' ? ' Keep any quilt out of the crib for the first year.' : ''}
      </PerleNote>
      <Section title="How much to buy">
        <DeclaredFields {...form.getFieldProps(BATTING_SIZE_FIELDS, batting.errors)} />
        <ResultOrPrompt result={batting} testID="batting-answer" />
      </Section>
    </>
  );
});

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
