import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const RISE_BY = 12;

/** Fades its children in from a little below, unless the device asks for reduced motion. */
export default function Rise({ delay = 0, style, ...rest }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(
    () => progress.set(withDelay(delay, withTiming(1, { duration: 260 }))),
    [delay, progress],
  );
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_BY }],
  }));
  return <Animated.View style={[style, motion]} {...rest} />;
}
