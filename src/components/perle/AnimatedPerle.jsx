import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Perle } from './Perle.jsx';

const CYCLE_MS = 2400;

/** Perle rocks and bobs `cycleCount` times (-1 for no end). She holds still under Reduce Motion. */
export function AnimatedPerle({ size, mood, cycleCount = 2 }) {
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    phase.value = withRepeat(
      withTiming(2 * Math.PI, { duration: CYCLE_MS, easing: Easing.linear }),
      cycleCount,
    );
    return () => cancelAnimation(phase);
  }, [isMotionReduced, cycleCount, phase]);

  const animatedStyle = useAnimatedStyle(() => {
    const swing = Math.sin(phase.value);
    return { transform: [{ translateY: -0.06 * size * swing * swing }, { rotate: `${6 * swing}deg` }] };
  });

  return (
    <Animated.View testID="animated-perle" style={animatedStyle}>
      <Perle size={size} mood={mood} />
    </Animated.View>
  );
}
