import { BUYING_UNIT, SEWING_UNIT } from '../../constants/units.js';
import { formatAmount, parseMoney } from '../../utils/fields/money.js';
import { parseNumber } from '../../utils/measure/index.js';
import { ChoiceField } from './ChoiceField.jsx';
import { LengthField, NumberField } from './NumericFields.jsx';
import { SwitchRow } from './SwitchRow.jsx';

const TYPED_FIELD_TYPES = ['length', 'yardage', 'count', 'number', 'money'];

/** Whether `field` is entered with the keyboard. */
export function isTypedField(field) {
  return TYPED_FIELD_TYPES.includes(field.type);
}

/** The control for one declaration that holds a single value. `values` are those of its whole form or row. */
export function DeclaredField({ field, values, measure, ...controlProps }) {
  const props = { label: field.label, hint: field.hint, value: values[field.name], ...controlProps };
  const unit = field.getUnit?.(values) ?? field.suffix;
  switch (field.type) {
    case 'length':
      return <LengthField unit={unit ?? SEWING_UNIT[measure.units]} {...props} />;
    case 'yardage':
      return <LengthField unit={unit ?? BUYING_UNIT[measure.buyingUnits]} {...props} />;
    case 'count':
      return <NumberField inputMode="numeric" suffix={unit} {...props} />;
    case 'number':
      return (
        <NumberField suffix={unit} parseText={text => parseNumber(text.replace(unit ?? '', ''))} {...props} />
      );
    case 'money':
      return <NumberField suffix={unit} parseText={parseMoney} formatValue={formatAmount} {...props} />;
    case 'toggle':
      return <SwitchRow {...props} />;
    case 'choice':
      return <ChoiceField options={field.options} groupLabel={field.groupLabel} {...props} />;
    default:
      throw new TypeError(`Unknown type "${field.type}" of field "${field.name}"`);
  }
}
