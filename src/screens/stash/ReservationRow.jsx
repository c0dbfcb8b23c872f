import { Button } from '../../components/Button.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { isItemCleared } from '../../utils/shopping/clearItems.js';
import { formatReservationShare } from '../../utils/stash/fabricAmount.js';

/** One of the `reservations` on `fabric`. `onUse` and the optional `onRelease` are called with its item. */
export function ReservationRow({ fabric, reservation, reservations, onUse, onRelease }) {
  const measure = useMeasure();
  const { isLargeText } = useLayout();
  const { item } = reservation;
  const project = useRecord('projects', item.projectId);
  const amount = formatReservationShare(fabric, reservation, reservations, measure);
  const isDescriptionShown = project !== null && item.description !== fabric.name;
  const markUsedButton = item.status !== 'to_buy' && (
    <Button
      variant="outline"
      label="Mark used"
      aria-label={`Mark used for ${item.description}`}
      onPress={() => onUse(item)}
    />
  );
  return (
    <>
      <ListRow
        title={project?.name ?? item.description}
        subtitle={isDescriptionShown ? `${amount} · ${item.description}` : amount}
        trailing={!isLargeText && markUsedButton}
      />
      {isLargeText && markUsedButton}
      {onRelease && isItemCleared(item) && (
        <Button
          variant="text"
          label="Free for other quilts"
          aria-label={`Free for other quilts: ${item.description}`}
          onPress={() => onRelease(item)}
        />
      )}
    </>
  );
}
