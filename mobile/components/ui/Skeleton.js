import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { COLORS, RADIUS } from '../../constants/theme';

/** A softly pulsing block in the shape of content that is on its way. */
export default function Skeleton({ width = '100%', height = 16, radius = RADIUS.sm, style }) {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: COLORS.raised },
        style,
        pulse,
      ]}
    />
  );
}
