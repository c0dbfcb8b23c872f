import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { memoizeControl } from '../../components/memoizeControl.jsx';
import { Text } from '../../components/Text.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { PALETTE, TOUCH_TARGET } from '../../constants/theme.js';
import { getPatchRect } from '../../utils/value/pins.js';
import { describePinPosition, getValueLabel, PIN_MOVES } from './pinControls.js';

const MIN_DRAG_DISTANCE = 4;
const HEAD_SIZE = 26;
const NUMBER_SIZE = { fontSize: 0.6 * HEAD_SIZE, lineHeight: 0.8 * HEAD_SIZE };
const SHADOW = '0 0 3px rgba(0, 0, 0, 0.55)';

/** A numbered, draggable marker inside the outline of the patch that it samples. */
export const Pin = memoizeControl(function Pin({
  pin,
  frame,
  isSelected,
  isFocusable,
  onPress,
  onMove,
  onRemove,
}) {
  const { width, height } = frame;
  const { left, top, width: side } = getPatchRect(pin, frame);
  const radius = side / 2;
  const [centerX, centerY] = [left + radius, top + radius];
  const center = useSharedValue({ x: centerX, y: centerY });
  useEffect(() => center.set({ x: centerX, y: centerY }), [center, centerX, centerY]);

  const pan = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      center.set({
        x: clamp(centerX + translationX, radius, width - radius),
        y: clamp(centerY + translationY, radius, height - radius),
      });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onMove, { x: center.get().x / width, y: center.get().y / height });
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: center.get().x }, { translateY: center.get().y }],
  }));

  const commands = [
    ...PIN_MOVES.map(({ key, label, getPosition }) => ({ key, label, run: () => onMove(getPosition(pin)) })),
    { key: 'Delete', label: 'Remove', run: onRemove },
  ];
  const findCommand = key => commands.find(command => command.key === key);

  function handleKeyDown(event) {
    const command = findCommand(event.nativeEvent.key);
    if (!command) return;
    event.preventDefault();
    command.run();
  }

  return (
    <>
      <Animated.View
        style={[styles.patch, { left: -radius, top: -radius, width: side, height: side }, positionStyle]}
      />
      <Animated.View style={[styles.anchor, positionStyle]}>
        {/* Inside the transform: on Android a detector's bounds follow layout only. */}
        <GestureDetector gesture={pan}>
          <Touchable
            aria-label={`Pin ${pin.number}, ${getValueLabel(pin)}, ${describePinPosition(pin)}`}
            aria-expanded={isSelected}
            tabIndex={isFocusable ? 0 : -1}
            accessibilityActions={commands.map(({ key, label }) => ({ name: key, label }))}
            onAccessibilityAction={event => findCommand(event.nativeEvent.actionName).run()}
            onKeyDown={handleKeyDown}
            onPress={onPress}
            style={styles.target}
          >
            <View style={[styles.head, isSelected && styles.selectedHead]}>
              <Text
                allowFontScaling={false}
                color={isSelected ? PALETTE.white : PALETTE.ink}
                variant="strong"
                style={NUMBER_SIZE}
              >
                {pin.number}
              </Text>
            </View>
          </Touchable>
        </GestureDetector>
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  patch: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: PALETTE.white,
    boxShadow: SHADOW,
    pointerEvents: 'none',
  },
  anchor: { position: 'absolute', left: -TOUCH_TARGET / 2, top: -TOUCH_TARGET / 2 },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HEAD_SIZE / 2,
    borderWidth: 2,
    borderColor: PALETTE.white,
    backgroundColor: PALETTE.white,
    boxShadow: SHADOW,
  },
  selectedHead: { backgroundColor: PALETTE.indigo },
});
