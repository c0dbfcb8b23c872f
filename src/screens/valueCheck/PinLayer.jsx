import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Pin } from './Pin.jsx';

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
  const pressPositionRef = useRef(undefined);

  function recordPressPosition({ nativeEvent: { locationX, locationY } }) {
    pressPositionRef.current = { x: locationX / frame.width, y: locationY / frame.height };
  }

  return (
    <View aria-hidden={isDuplicate} style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPressIn={recordPressPosition}
        onPress={() => onAdd(pressPositionRef.current)}
        style={StyleSheet.absoluteFill}
      />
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
