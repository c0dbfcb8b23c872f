import { ProgressBar } from '../../components/ProgressBar.jsx';

/** `progress` comes from getChecklistProgress. */
export function ChecklistProgress({ progress: { doneCount, totalCount } }) {
  if (totalCount === 0) return null;
  return <ProgressBar label="Checklist progress" value={doneCount} max={totalCount} color="success" />;
}
