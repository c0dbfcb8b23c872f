import { FABRIC_VALUE_LABELS } from '../../constants/fabrics.js';
import { createOptions } from '../../utils/fields/options.js';
import { SegmentedControl } from '../fields/SegmentedControl.jsx';

const VALUE_OPTIONS = createOptions(FABRIC_VALUE_LABELS);

export function ValueField(props) {
  return <SegmentedControl label="Value" options={VALUE_OPTIONS} {...props} />;
}
