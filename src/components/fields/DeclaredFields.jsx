import { BUYING_UNIT, SEWING_UNIT } from '../../constants/units.js';
import { formatAmount, parseMoney } from '../../utils/fields/money.js';
import { FieldRow } from './FieldFrame.jsx';
import { LengthField, NumberField } from './NumericFields.jsx';
import { SegmentedControl } from './SegmentedControl.jsx';
import { SelectField } from './SelectField.jsx';
import { SwitchRow } from './SwitchRow.jsx';

const MAX_SEGMENTS = 3;
const TYPED_FIELD_TYPES = ['length', 'yardage', 'count', 'number', 'money'];

function DeclaredField({ field, measure, ...state }) {
  const props = { label: field.label, hint: field.hint, ...state };
  switch (field.type) {
    case 'length':
      return <LengthField unit={SEWING_UNIT[measure.units]} {...props} />;
    case 'yardage':
      return <LengthField unit={BUYING_UNIT[measure.buyingUnits]} {...props} />;
    case 'count':
      return <NumberField inputMode="numeric" suffix={field.suffix} {...props} />;
    case 'number':
      return <NumberField suffix={field.suffix} {...props} />;
    case 'money':
      return (
        <NumberField suffix={field.suffix} parseText={parseMoney} formatValue={formatAmount} {...props} />
      );
    case 'toggle':
      return <SwitchRow {...props} />;
    case 'choice':
      return field.options.length > MAX_SEGMENTS ? (
        <SelectField options={field.options} {...props} />
      ) : (
        <SegmentedControl options={field.options} {...props} />
      );
    default:
      throw new TypeError(`Unknown type "${field.type}" of field "${field.name}"`);
  }
}

/** Splits `fields` into rows: two consecutive typed fields share one, and any other field has its own. */
function groupIntoRows(fields) {
  const isTyped = field => TYPED_FIELD_TYPES.includes(field.type);
  const rows = [];
  for (const field of fields) {
    const lastRow = rows[rows.length - 1];
    if (lastRow?.length === 1 && isTyped(lastRow[0]) && isTyped(field)) lastRow.push(field);
    else rows.push([field]);
  }
  return rows;
}

/** Renders field declarations (see utils/fields). `onChange` receives `(name, value)`. */
export function DeclaredFields({ fields, values, errors, measure, onChange }) {
  return groupIntoRows(fields).map(row => (
    <FieldRow key={row[0].name}>
      {row.map(field => (
        <DeclaredField
          key={field.name}
          field={field}
          measure={measure}
          value={values[field.name]}
          error={errors?.[field.name]}
          onChange={value => onChange(field.name, value)}
        />
      ))}
    </FieldRow>
  ));
}
