import { useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { AnswerCard } from '../../components/results/AnswerCard.jsx';
import { CalculationDetails } from '../../components/results/CalculationDetails.jsx';
import { SPACING } from '../../constants/theme.js';

const PENDING_ANSWER = { headline: 'Planning…', detail: 'Looking for the least waste' };
/** A calculation that finishes sooner than this replaces the previous answer directly, without a flicker. */
const PENDING_DELAY_MS = 150;

/** What to show as the answer of `form`: its result, briefly the previous one, or PENDING_ANSWER. */
export function useDisplayedAnswer({ result, lastAnswer }) {
  const isPending = !result;
  const [isDelayOver, setIsDelayOver] = useState(false);

  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setIsDelayOver(true), PENDING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayOver(false);
    };
  }, [isPending]);

  if (!isPending) return result;
  return lastAnswer && !isDelayOver ? lastAnswer.result : PENDING_ANSWER;
}

/**
 * The result under a calculator's form. While `answer` is pending, the previous details stay, dimmed, so that
 * the page does not jump. Details render at low priority, behind typing.
 */
export function LiveResult({ answer, lastAnswer }) {
  const deferredAnswer = useDeferredValue(lastAnswer);
  if (answer.errors) return <PerleNote mood="thinking">Fix the marked field and I’ll work it out.</PerleNote>;

  const isPending = answer === PENDING_ANSWER;
  return (
    <>
      <AnswerCard headline={answer.headline} detail={answer.detail} />
      <View aria-busy={isPending} style={[styles.details, isPending && styles.stale]}>
        {deferredAnswer && (
          <CalculationDetails result={deferredAnswer.result} measure={deferredAnswer.measure} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.md }, stale: { opacity: 0.45 } });
