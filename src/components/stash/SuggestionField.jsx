import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useDesignerLines } from '../../hooks/useFabrics.js';
import { filterTexts } from '../../utils/stash/queryFabrics.js';
import { Chip, ChipRow } from '../Chip.jsx';
import { TextField } from '../fields/TextField.jsx';
import { memoizeControl } from '../memoizeControl.jsx';

const MAX_SUGGESTIONS = 3;

/** A TextField that offers those of `suggestions` that contain what is typed. */
export const SuggestionField = memoizeControl(function SuggestionField({
  suggestions,
  value,
  onChangeText,
  ...props
}) {
  const [isSuggesting, setIsSuggesting] = useState(false);
  const query = useDeferredValue(isSuggesting ? value : '');
  const matches = query.trim()
    ? filterTexts(suggestions, query, MAX_SUGGESTIONS).filter(text => text !== query)
    : [];

  function changeText(text, isTyped) {
    setIsSuggesting(isTyped);
    onChangeText(text);
  }

  return (
    <View style={styles.field}>
      <TextField
        value={value}
        onChangeText={text => changeText(text, true)}
        autoCapitalize="words"
        autoCorrect={false}
        {...props}
      />
      {matches.length > 0 && (
        <ChipRow>
          {matches.map(text => (
            <Chip key={text} icon="arrow-top-left" label={text} onPress={() => changeText(text, false)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
});

export function DesignerLineField(props) {
  return (
    <SuggestionField
      label="Designer or line"
      placeholder="Optional"
      suggestions={useDesignerLines()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
