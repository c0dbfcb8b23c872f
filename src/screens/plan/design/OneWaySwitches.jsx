import { SwitchRow } from '../../../components/fields/SwitchRow.jsx';
import { createOneWayEdit } from '../../../utils/plan/designEdits.js';
import { getFabricKey } from '../../../utils/plan/planFabrics.js';

const HINT = 'Cuts the pieces with the print upright, which can take more fabric.';

/** A switch for each fabric of `part`. It applies wherever that fabric is in the top. */
export function OneWaySwitches({ quilt: { design, fabrics }, part, onEdit }) {
  return design.fabrics[part].map(getFabricKey).map((fabricKey, index) => (
    <SwitchRow
      // Keyed by index, so that choosing another fabric updates the row and does not mount a new one.
      key={index}
      label={`${fabrics[fabricKey].name} is a one-way print`}
      hint={index === 0 ? HINT : null}
      value={fabrics[fabricKey].isOneWay}
      onChange={isOneWay => onEdit(latest => createOneWayEdit(latest, fabricKey, isOneWay))}
    />
  ));
}
