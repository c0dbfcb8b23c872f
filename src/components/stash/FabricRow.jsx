import { useMeasure } from '../../hooks/useSettings.js';
import { formatStockAmount } from '../../utils/stash/fabricAmount.js';
import { formatFabricColor } from '../../utils/stash/fabricColor.js';
import { ListRow } from '../ListRow.jsx';
import { FabricSwatch } from './FabricSwatch.jsx';

/** `reservations` are those on `fabric`. Other props go to ListRow. */
export function FabricRow({ fabric, reservations = [], ...props }) {
  const measure = useMeasure();
  return (
    <ListRow
      title={fabric.name}
      subtitle={`${formatFabricColor(fabric)}\n${formatStockAmount(fabric, reservations, measure)}`}
      picture={<FabricSwatch fabric={fabric} size={60} />}
      {...props}
    />
  );
}
