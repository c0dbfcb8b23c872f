import { useEffect } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const TURN_DURATION_MS = 220;
const LIFT_SCALE = 0.12;

/** A block that turns into position over the picture, once, then disappears. Reduce Motion skips the turn. */
export function TurningBlock({ uri, style }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, { duration: TURN_DURATION_MS, easing: Easing.out(Easing.quad) });
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value < 1 ? 1 : 0,
    transform: [
      { rotate: `${90 * (progress.value - 1)}deg` },
      { scale: 1 + LIFT_SCALE * Math.sin(Math.PI * progress.value) },
    ],
  }));
  return (
    <Animated.View style={[style, animatedStyle]}>
      <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
