import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { Pin } from './Pin.jsx';

/** A touch that travels further, in points, is a scroll. */
const MAX_TAP_DISTANCE = 10;

/**
 * Covers a picture of size `frame` with its pins, and adds one where it is tapped. `isDuplicate` hides it from
 * the keyboard and screen readers, when another layer shows the same pins.
 */
export function PinLayer({
  frame,
  pins,
  selectedNumber,
  isDuplicate = false,
  onAdd,
  onPress,
  onChange,
  onRemove,
}) {
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => onAdd({ x: x / frame.width, y: y / frame.height }),
  });

  return (
    <View aria-hidden={isDuplicate} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {pins.map(pin => (
        <Pin
          key={pin.number}
          pin={pin}
          frame={frame}
          isSelected={pin.number === selectedNumber}
          isFocusable={!isDuplicate}
          onPress={() => onPress(pin.number)}
          onMove={position => onChange(pin.number, position)}
          onRemove={() => onRemove(pin.number)}
        />
      ))}
    </View>
  );
}
