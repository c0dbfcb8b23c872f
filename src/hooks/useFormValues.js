import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

/**
 * The values of a form, and the messages that `validateValues(values)` returns for them by field name.
 * A field that is still at its start value shows its error only after `validateForm`.
 */
export function useFormValues(createStartValues, validateValues) {
  const [startValues, setStartValues] = useState(createStartValues);
  const [values, setValues] = useState(startValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const updateValues = useCallback(
    changedValues => setValues(current => ({ ...current, ...changedValues })),
    [],
  );
  const errorEntries = Object.entries(validateValues(values));

  return {
    values,
    errors: Object.fromEntries(
      errorEntries.filter(([name]) => hasSubmitted || values[name] !== startValues[name]),
    ),
    hasChanges: !shallow(values, startValues),
    updateValues,

    /** Shows every error, and returns the names of the invalid fields. */
    validateForm() {
      setHasSubmitted(true);
      return errorEntries.map(([name]) => name);
    },

    resetForm(nextValues) {
      setStartValues(nextValues);
      setValues(nextValues);
      setHasSubmitted(false);
    },
  };
}
