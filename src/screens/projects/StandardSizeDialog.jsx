import { useState } from 'react';
import { SegmentedControl } from '../../components/fields/SegmentedControl.jsx';
import { OptionDialog } from '../../components/OptionDialog.jsx';
import { REGION_LABELS, STANDARD_SIZES } from '../../constants/standardSizes.js';
import { createOptions } from '../../utils/fields/options.js';
import { getStandardQuiltSize } from '../../utils/projects/standardSizes.js';

/** Calls `onSelect` with `{ widthIn, lengthIn }`. */
export function StandardSizeDialog({ measure, onSelect, onDismiss }) {
  const [region, setRegion] = useState(measure.units === 'metric' ? 'eu' : 'us');
  const options = STANDARD_SIZES.filter(size => size.region === region).map(({ key, name }) => {
    const { widthIn, lengthIn } = getStandardQuiltSize(key, measure.units);
    return { value: key, label: name, subtitle: measure.formatSize(widthIn, lengthIn) };
  });
  return (
    <OptionDialog
      title="Standard sizes"
      options={options}
      onSelect={key => onSelect(getStandardQuiltSize(key, measure.units))}
      onDismiss={onDismiss}
    >
      <SegmentedControl
        label="Region"
        options={createOptions(REGION_LABELS)}
        value={region}
        onChange={setRegion}
      />
    </OptionDialog>
  );
}
