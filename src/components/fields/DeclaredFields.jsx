import { DeclaredField, isTypedField } from './DeclaredField.jsx';
import { FieldRow } from './FieldFrame.jsx';
import { ListField } from './ListField.jsx';
import { PresetField } from './PresetField.jsx';

/** Splits `fields` into rows: two consecutive typed fields share one, and any other field has its own. */
function groupIntoRows(fields) {
  const rows = [];
  for (const field of fields) {
    const lastRow = rows[rows.length - 1];
    if (lastRow?.length === 1 && isTypedField(lastRow[0]) && isTypedField(field)) lastRow.push(field);
    else rows.push([field]);
  }
  return rows;
}

/** Renders field declarations (see utils/fields). `onChange` receives `(name, value)`. */
export function DeclaredFields({ fields, values, errors, measure, onChange }) {
  function renderField(field) {
    const { name, type } = field;
    if (type === 'preset') {
      return <PresetField key={name} field={field} values={values} measure={measure} onChange={onChange} />;
    }
    const props = { field, measure, error: errors?.[name], onChange: value => onChange(name, value) };
    if (type === 'list') return <ListField key={name} rows={values[name]} {...props} />;
    return <DeclaredField key={name} values={values} {...props} />;
  }

  return groupIntoRows(fields).map(row => <FieldRow key={row[0].name}>{row.map(renderField)}</FieldRow>);
}
