import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { SegmentedControl } from '../../components/fields/SegmentedControl.jsx';
import { StitchLine } from '../../components/StitchLine.jsx';
import { Heading, Text } from '../../components/Text.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { PATCH_SIZES } from '../../constants/valueCheck.js';
import { useColors } from '../../hooks/useColors.js';
import { describePinPosition, getValueLabel, PIN_MOVES } from './pinControls.js';

const SIZE_OPTIONS = Object.entries(PATCH_SIZES).map(([value, { label }]) => ({ value, label }));

export function PinEditor({ pin, onChange, onRemove, onAddToStash, onClose }) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.title}>
          <Heading variant="strong">
            Pin {pin.number} · {getValueLabel(pin)}
          </Heading>
          <Text variant="caption" color="textMuted" aria-live="polite">
            Lightness {pin.lightness} · {describePinPosition(pin)}
          </Text>
        </View>
        <IconButton icon="close" label="Close pin options" style={styles.close} onPress={onClose} />
      </View>
      <View style={styles.row}>
        {PIN_MOVES.map(({ icon, label, getPosition }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            color="primary"
            style={[styles.move, { backgroundColor: colors.primarySoft }]}
            onPress={() => onChange(getPosition(pin))}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        Patch size: as large as fits on the fabric
      </Text>
      <SegmentedControl
        label="Patch size"
        options={SIZE_OPTIONS}
        value={pin.size}
        onChange={size => onChange({ size })}
      />
      <View>
        <StitchLine />
        <View style={styles.actions}>
          <Button variant="dangerText" label="Remove pin" style={styles.action} onPress={onRemove} />
          <Button variant="text" label="Add to stash" style={styles.action} onPress={onAddToStash} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  close: { marginRight: -SPACING.sm },
  move: { flexGrow: 1, borderRadius: RADII.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  action: { paddingHorizontal: SPACING.xs },
});
