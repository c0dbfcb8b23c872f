import { useDeferredValue, useMemo } from 'react';
import { SwitchRow } from '../../../components/fields/SwitchRow.jsx';
import { createOneWayEdit } from '../../../utils/plan/designEdits.js';
import { getFabricKey } from '../../../utils/plan/planFabrics.js';

const HINT = 'Cuts the pieces with the print upright, which can take more fabric.';

/** The binding has none, because its strips are cut the same way from any print. */
function listSwitchFabrics({ design, fabrics }, part) {
  return part === 'binding' ? [] : design.fabrics[part].map(choice => fabrics[getFabricKey(choice)]);
}

/** A switch for each fabric of `part`. It applies wherever that fabric is in the top. */
export function OneWaySwitches({ quilt, part, onEdit }) {
  const fabrics = useMemo(() => listSwitchFabrics(quilt, part), [quilt, part]);
  // The switches start below the viewport, so a tap paints before they render.
  return useDeferredValue(fabrics, []).map(({ key, name, isOneWay }, index) => (
    <SwitchRow
      key={index}
      label={`${name} is a one-way print`}
      hint={index === 0 ? HINT : null}
      value={isOneWay}
      onChange={isOn => onEdit(latest => createOneWayEdit(latest, key, isOn))}
    />
  ));
}
