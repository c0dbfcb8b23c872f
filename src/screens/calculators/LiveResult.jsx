import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { AnswerCard } from '../../components/results/AnswerCard.jsx';
import { CalculationDetails } from '../../components/results/CalculationResult.jsx';
import { SPACING } from '../../constants/theme.js';

export const PENDING_HEADLINE = 'Planning…';

/**
 * The result under a calculator's form. `result` is undefined while it is being computed, and the previous
 * details stay, dimmed, so that the page does not jump. They render at low priority, behind typing.
 */
export function LiveResult({ result, lastAnswer }) {
  const deferredAnswer = useDeferredValue(lastAnswer);

  if (result?.errors)
    return <PerleNote mood="thinking">Fix the marked field and I’ll work it out.</PerleNote>;
  return (
    <>
      <AnswerCard
        headline={result?.headline ?? PENDING_HEADLINE}
        detail={result?.detail ?? 'Looking for the least waste'}
      />
      <View aria-busy={!result} style={[styles.details, !result && styles.stale]}>
        {deferredAnswer && (
          <CalculationDetails result={deferredAnswer.result} measure={deferredAnswer.measure} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.md }, stale: { opacity: 0.45 } });
