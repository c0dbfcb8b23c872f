import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Text } from '../Text.jsx';
import { Perle } from './Perle.jsx';

export const PerleNote = memo(function PerleNote({ mood, children }) {
  return (
    <View style={styles.note}>
      <Perle size={40} mood={mood} />
      <Text>{children}</Text>
    </View>
  );
});

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xs },
});
