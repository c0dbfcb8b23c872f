import { FABRIC_VALUE_LABELS } from '../../constants/fabrics.js';
import { createOptions } from '../../utils/fields/options.js';
import { SegmentedControl } from '../fields/SegmentedControl.jsx';
import { memoizeControl } from '../memoizeControl.jsx';

const VALUE_OPTIONS = createOptions(FABRIC_VALUE_LABELS);

export const ValueField = memoizeControl(function ValueField(props) {
  return <SegmentedControl label="Value" options={VALUE_OPTIONS} {...props} />;
});
