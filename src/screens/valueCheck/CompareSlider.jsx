import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '../../components/Button.jsx';
import { Icon } from '../../components/Icon.jsx';
import { PALETTE, SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { Photo } from './Photo.jsx';
import { usePhotoFrame } from './usePhotoFrame.js';

const INITIAL_PERCENT = 50;
const KEY_STEP = 10;
const BUTTON_STEP = 25;
const STEP_BY_KEY = {
  ArrowLeft: -KEY_STEP,
  ArrowDown: -KEY_STEP,
  ArrowRight: KEY_STEP,
  ArrowUp: KEY_STEP,
  Home: -100,
  End: 100,
};
const STEP_BY_ACTION = { decrement: -KEY_STEP, increment: KEY_STEP };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_BY_ACTION).map(name => ({ name }));
const KNOB_WIDTH = 28;

/** Color to the left of a divider and gray to its right. It takes the props of SideBySide. */
export function CompareSlider({ aspectRatio, colorPhoto, grayPhoto, renderPins }) {
  const frame = usePhotoFrame(aspectRatio);
  const { width } = frame;
  // A drag changes only `position`, on the UI thread. `percent` follows when it ends.
  const position = useSharedValue(INITIAL_PERCENT);
  const [percent, setPercent] = useState(INITIAL_PERCENT);

  function moveDivider(step) {
    const nextPercent = clamp(percent + step, 0, 100);
    position.set(nextPercent);
    setPercent(nextPercent);
  }

  function handleKeyDown(event) {
    const step = STEP_BY_KEY[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    moveDivider(step);
  }

  const pan = usePanGesture({
    activeOffsetX: [-2, 2],
    onUpdate: event => {
      'worklet';
      position.set(clamp(percent + (100 * event.translationX) / width, 0, 100));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setPercent, Math.round(position.get()));
    },
  });

  // The clip moves right and its picture equally far left, so a drag needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (position.get() * width) / 100 }] }));
  const grayStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (-position.get() * width) / 100 }],
  }));

  return (
    <View>
      <View style={[styles.picture, frame]}>
        <Photo frame={frame} {...colorPhoto} />
        <View style={styles.clip}>
          <Animated.View style={[styles.clip, clipStyle]}>
            <Animated.View style={grayStyle}>
              <Photo frame={frame} {...grayPhoto} />
            </Animated.View>
            <View style={styles.divider} />
          </Animated.View>
        </View>
        {renderPins({ frame })}

        <Animated.View
          accessibilityRole="adjustable"
          accessible
          tabIndex={0}
          aria-label="Compare color and gray"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          aria-valuetext={`${percent}% color`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event => moveDivider(STEP_BY_ACTION[event.nativeEvent.actionName])}
          onKeyDown={handleKeyDown}
          style={[styles.handle, clipStyle]}
        >
          <GestureDetector gesture={pan} touchAction="pan-y">
            <View style={styles.dragArea}>
              <View style={styles.knob}>
                <Icon name="unfold-more-vertical" size={22} color={PALETTE.white} />
              </View>
            </View>
          </GestureDetector>
        </Animated.View>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="text"
          label="More color"
          style={styles.button}
          onPress={() => moveDivider(BUTTON_STEP)}
        />
        <Button
          variant="text"
          label="More gray"
          style={styles.button}
          onPress={() => moveDivider(-BUTTON_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
  clip: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: PALETTE.white },
  // Low on the divider, clear of the pins of fabrics laid in a row.
  handle: {
    position: 'absolute',
    bottom: SPACING.sm,
    left: -TOUCH_TARGET / 2,
    borderRadius: TOUCH_TARGET / 2,
    cursor: 'pointer',
  },
  dragArea: { width: TOUCH_TARGET, alignItems: 'center' },
  knob: {
    width: KNOB_WIDTH,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: KNOB_WIDTH / 2,
    borderWidth: 2,
    borderColor: PALETTE.white,
    backgroundColor: PALETTE.indigo,
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -SPACING.md },
  button: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});
