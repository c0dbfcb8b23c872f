import { memo, useDeferredValue } from 'react';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { AnswerCard } from '../../components/results/AnswerCard.jsx';
import { CalculationDetails } from '../../components/results/CalculationDetails.jsx';

/** A calculator's result, or a prompt to correct the field that prevents one. Details render behind typing. */
export const ResultOrPrompt = memo(function ResultOrPrompt({ result, testID }) {
  const deferredResult = useDeferredValue(result);
  if (result.errors) return <PerleNote mood="thinking">Fix the marked field and I’ll work it out.</PerleNote>;
  return (
    <>
      <AnswerCard headline={result.headline} detail={result.detail} testID={testID} />
      <CalculationDetails result={deferredResult.errors ? result : deferredResult} />
    </>
  );
});
