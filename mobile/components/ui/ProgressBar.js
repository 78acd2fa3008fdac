import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { COLORS, RADIUS } from '../../constants/theme';

/** A bar filled to `value` out of `max`. Without a `label` it only repeats text beside it. */
export default function ProgressBar({ value, max, label, tone = 'warm' }) {
  const percent = max > 0 ? (100 * value) / max : 0;
  const filled = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, { duration: 240 }) }));
  const meaning = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': max,
        'aria-valuenow': value,
      }
    : { 'aria-hidden': true };
  return (
    <View style={styles.track} {...meaning}>
      <Animated.View style={[styles.fill, { backgroundColor: COLORS[tone] }, filled]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.hairline,
  },
  fill: { height: 4, borderRadius: RADIUS.pill },
});
