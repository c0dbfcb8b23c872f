import { useMemo, useState } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { listSuggestedFabrics } from '../../../utils/plan/planFabrics.js';
import { Panel } from './Panel.jsx';
import { PartChips } from './PartChips.jsx';
import { PartFabrics } from './PartFabrics.jsx';

export function FabricsPanel({ projectId, quilt, isCompact, footer, onEdit }) {
  const allFabrics = useRecords('fabrics');
  // Only a search result joins these while the panel is open, so that the strip does not reorder under a finger.
  const [chosenIds, setChosenIds] = useState(() => Object.keys(quilt.fabrics));
  const stashFabrics = useMemo(
    () => listSuggestedFabrics(allFabrics, projectId, chosenIds),
    [allFabrics, projectId, chosenIds],
  );
  const [selectedPart, setSelectedPart] = useState('main');
  // Undo can take the selected part out of the quilt.
  const part = quilt.parts.includes(selectedPart) ? selectedPart : quilt.parts[0];
  return (
    <Panel footer={footer}>
      <PartChips quilt={quilt} value={part} onChange={setSelectedPart} />
      <PartFabrics
        quilt={quilt}
        part={part}
        stashFabrics={stashFabrics}
        isCompact={isCompact}
        onEdit={onEdit}
        onSearchResult={({ id }) => setChosenIds([...chosenIds, id])}
      />
    </Panel>
  );
}
