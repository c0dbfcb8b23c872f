import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { ListCard } from '../Card.jsx';
import { Diagram } from '../drawing/Diagram.jsx';
import { PerleNote } from '../perle/PerleNote.jsx';
import { AnswerCard } from './AnswerCard.jsx';
import { Steps } from './Steps.jsx';

/** A successful result of `calculate`: the answer, diagrams, steps and Perle's tip. */
export const CalculationResult = memo(function CalculationResult({ result, testID }) {
  return (
    <>
      <AnswerCard headline={result.headline} detail={result.detail} testID={testID} />
      <ListCard>
        {result.diagrams.map((diagram, index) => (
          <View key={index} style={styles.diagram}>
            <Diagram diagram={diagram} />
          </View>
        ))}
        <Steps steps={result.steps} />
      </ListCard>
      {result.tip ? <PerleNote>{result.tip}</PerleNote> : null}
    </>
  );
});

const styles = StyleSheet.create({ diagram: { paddingVertical: SPACING.md } });
