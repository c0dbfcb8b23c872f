import { useMemo, useState } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { listSuggestedFabrics } from '../../../utils/plan/planFabrics.js';
import { Panel } from './Panel.jsx';
import { PartChips } from './PartChips.jsx';
import { PartFabrics } from './PartFabrics.jsx';

export function FabricsPanel({ projectId, quilt, footer, onEdit }) {
  const allFabrics = useRecords('fabrics');
  const stashFabrics = useMemo(() => listSuggestedFabrics(allFabrics, projectId), [allFabrics, projectId]);
  const [selectedPart, setSelectedPart] = useState('main');
  // Undo can take the selected part out of the quilt.
  const part = quilt.parts.includes(selectedPart) ? selectedPart : quilt.parts[0];
  const chosenFabrics = Object.values(quilt.fabrics).flatMap(fabric => fabric.stashFabric ?? []);
  return (
    <Panel footer={footer}>
      <PartChips quilt={quilt} value={part} onChange={setSelectedPart} />
      <PartFabrics
        key={part}
        design={quilt.design}
        part={part}
        stashFabrics={[...chosenFabrics.filter(fabric => !stashFabrics.includes(fabric)), ...stashFabrics]}
        onEdit={onEdit}
      />
    </Panel>
  );
}
