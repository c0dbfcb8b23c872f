import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import {
  getExampleInputs,
  getItemFieldLabel,
  getVisibleFields,
  validateFields,
} from '../../utils/fields/validateFields.js';
import { Button, IconButton } from '../Button.jsx';
import { memoizeControl } from '../memoizeControl.jsx';
import { StitchLine } from '../StitchLine.jsx';
import { Text } from '../Text.jsx';
import { DeclaredField, isTypedField } from './DeclaredField.jsx';
import { FieldError } from './FieldFrame.jsx';

const MIN_CELL_WIDTH = 92;
/** The remove button's width, less the part that lies in the page margin. */
const REMOVE_BUTTON_WIDTH = TOUCH_TARGET - SPACING.md;

const Row = memoizeControl(function Row({ field, row, index, measure, isRemovable, onChange, onRemove }) {
  const { contentWidth, fontScale } = useLayout();
  const rowName = `${field.itemLabel} ${index + 1}`;
  const errors = validateFields(field.itemFields, row, measure);
  const itemFields = getVisibleFields(field.itemFields, row, measure);
  const typedFields = itemFields.filter(isTypedField);
  const cellsWidth = typedFields.length * (MIN_CELL_WIDTH * fontScale + SPACING.sm) - SPACING.sm;
  const isWrapped = cellsWidth > contentWidth - REMOVE_BUTTON_WIDTH;

  function renderField(itemField) {
    const fullLabel = getItemFieldLabel(field, index, itemField);
    return (
      <DeclaredField
        key={itemField.name}
        field={itemField}
        values={row}
        measure={measure}
        error={errors?.[itemField.name]}
        label={itemFields.length === 1 ? fullLabel : itemField.label}
        aria-label={fullLabel}
        onChange={value => onChange(index, { ...row, [itemField.name]: value })}
      />
    );
  }

  return (
    <View role="group" aria-label={rowName}>
      {isWrapped && index > 0 && <StitchLine style={styles.divider} />}
      <View style={styles.row}>
        <View style={styles.cells}>
          {typedFields.map(itemField => (
            <View key={itemField.name} style={[styles.cell, { flexBasis: MIN_CELL_WIDTH * fontScale }]}>
              {renderField(itemField)}
            </View>
          ))}
        </View>
        {isRemovable && (
          <IconButton
            icon="close"
            color="textMuted"
            label={`Remove ${rowName.toLowerCase()}`}
            onPress={() => onRemove(index)}
            style={styles.removeButton}
          />
        )}
      </View>
      {itemFields.filter(itemField => !isTypedField(itemField)).map(renderField)}
    </View>
  );
});

/** The rows of a list declaration. Each row shows its own errors, and `error` is shown when none has any. */
export function ListField({ field, rows, error, measure, onChange }) {
  // A removal remounts the rows, since each keeps the text typed at its index.
  const [removalCount, setRemovalCount] = useState(0);
  // An added row counts at once, and its fields mount after the tap has painted.
  const mountedCount = useDeferredValue(rows.length);

  const replaceRow = (rowIndex, nextRow) =>
    onChange(rows.map((row, index) => (index === rowIndex ? nextRow : row)));

  function removeRow(rowIndex) {
    setRemovalCount(count => count + 1);
    onChange(rows.filter((_, index) => index !== rowIndex));
  }

  const isErrorShown = error && !rows.some(row => validateFields(field.itemFields, row, measure));

  return (
    <View style={styles.list}>
      <Text variant="caption" color="textMuted">
        {field.label}
      </Text>
      {rows.slice(0, mountedCount).map((row, index) => (
        <Row
          key={`${removalCount}-${index}`}
          field={field}
          row={row}
          index={index}
          measure={measure}
          isRemovable={rows.length > 1}
          onChange={replaceRow}
          onRemove={removeRow}
        />
      ))}
      {isErrorShown ? <FieldError message={error} /> : null}
      {rows.length < field.maxItems ? (
        <Button
          variant="text"
          icon="plus"
          label={`Add a ${field.itemLabel.toLowerCase()}`}
          onPress={() => onChange([...rows, getExampleInputs(field.itemFields, measure.units)])}
          style={styles.addButton}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          One list takes up to {field.maxItems} rows.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  divider: { marginBottom: SPACING.sm },
  row: { flexDirection: 'row' },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
  removeButton: { marginTop: 6, marginRight: -SPACING.md },
  addButton: { alignSelf: 'flex-start', marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
