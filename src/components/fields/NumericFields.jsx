import { useRef, useState } from 'react';
import {
  appendFraction,
  formatDecimal,
  formatInUnit,
  isFractionalUnit,
  parseLength,
  parseNumber,
} from '../../utils/measure/index.js';
import { TextField } from './TextField.jsx';

/**
 * A field whose `value` is a number, null (empty) or NaN (unparseable).
 * Typed text is shown unchanged for as long as `value` and `suffix` match it. Otherwise `value` is formatted
 * for display only, so switching units never changes it.
 */
function ParsedField({ value, onChange, parseText, formatValue, suffix, error, hasFractionKeys, ...props }) {
  const [draft, setDraft] = useState(null);
  const isTextSelectedRef = useRef(false);
  const isDraftCurrent =
    draft !== null && Object.is(draft.value, value) && (draft.suffix === suffix || Boolean(draft.error));
  const formattedValue = Number.isFinite(value) ? formatValue(value) : '';
  const text = isDraftCurrent ? draft.text : formattedValue;

  function handleChangeText(nextText) {
    const parsed = nextText.trim() === '' ? { value: null } : parseText(nextText);
    const nextValue = parsed.error ? NaN : parsed.value;
    isTextSelectedRef.current = false;
    setDraft({ text: nextText, value: nextValue, error: parsed.error, suffix });
    onChange(nextValue);
  }

  // Focus selects the whole text, and a fraction key replaces a selection as any other key does.
  const insertFraction = glyph =>
    handleChangeText(appendFraction(isTextSelectedRef.current ? '' : text, glyph));

  return (
    <TextField
      value={text}
      suffix={suffix}
      error={(isDraftCurrent && draft.error) || error}
      onChangeText={handleChangeText}
      onFractionKey={hasFractionKeys ? insertFraction : undefined}
      inputMode="decimal"
      autoCorrect={false}
      selectTextOnFocus
      onFocus={() => {
        isTextSelectedRef.current = true;
      }}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        isTextSelectedRef.current = selection.start === 0 && selection.end === text.length;
      }}
      {...props}
    />
  );
}

/** `value` is inches. `unit` ('in', 'cm', 'yd' or 'm') is how it is shown, and how a bare number is read. */
export function LengthField({ unit, ...props }) {
  function parseText(text) {
    const { inches, error } = parseLength(text, unit);
    return { value: inches, error };
  }
  return (
    <ParsedField
      suffix={unit}
      hasFractionKeys={isFractionalUnit(unit)}
      parseText={parseText}
      formatValue={inches => formatInUnit(inches, unit)}
      {...props}
    />
  );
}

/** `parseText` and `formatValue` may be overridden, as for an amount of money. */
export function NumberField(props) {
  return <ParsedField parseText={parseNumber} formatValue={value => formatDecimal(value, 4)} {...props} />;
}
