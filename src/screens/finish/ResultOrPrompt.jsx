import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { CalculationResult } from '../../components/results/CalculationResult.jsx';

/** A calculator's result, or a prompt to correct the field that prevents one. */
export function ResultOrPrompt({ result, testID }) {
  if (result.errors) return <PerleNote mood="thinking">Fix the marked field and I’ll work it out.</PerleNote>;
  return <CalculationResult result={result} testID={testID} />;
}
