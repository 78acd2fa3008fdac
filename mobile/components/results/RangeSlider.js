import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { COLORS, RADIUS, SHADOWS, TOUCH } from '../../constants/theme';
import { feelChoice } from '../../lib/haptics';
import { Row, Text } from '../ui';

const STEPS = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};
const SWIPES = [{ name: 'increment' }, { name: 'decrement' }];
const SLOP = 4;

/**
 * Two handles on a track of whole stops from 0 to `end`, which never meet. They move by drag, by a
 * tap on the track, by the arrow keys and by a screen reader's swipes.
 * @param {object} props
 * @param {[string, string]} props.labels
 * @param {[number, number]} props.stops
 * @param {(stop: number) => string} props.describe
 * @param {(handle: 0 | 1, stop: number) => void} props.onMove
 */
export default function RangeSlider({ labels, stops, end, describe, onMove }) {
  const [length, setLength] = useState(0);
  const dragged = useSharedValue(0);
  const [low, high] = stops;
  const reach = [
    [0, high - 1],
    [low + 1, end],
  ];
  const along = (stop) => `${(100 * stop) / end}%`;
  const stopAt = ({ x }) => ((x - TOUCH / 2) / length) * end;

  function move(handle, wanted) {
    const [least, most] = reach[handle];
    const stop = Math.min(Math.max(Math.round(wanted), least), most);
    if (stop === stops[handle]) return;
    feelChoice();
    onMove(handle, stop);
  }

  const step = (handle, name) => move(handle, stops[handle] + STEPS[name]);
  function pressKey(handle, event) {
    if (!(event.key in STEPS)) return;
    event.preventDefault();
    step(handle, event.key);
  }

  const grab = (touch) => dragged.set(Number(stopAt(touch) > (low + high) / 2));
  const follow = (touch) => move(dragged.get(), stopAt(touch));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('range-drag')
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .onBegin(grab)
      .onUpdate(follow),
    Gesture.Tap().runOnJS(true).onEnd(follow),
  );

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={styles.slider}>
          <View onLayout={(event) => setLength(event.nativeEvent.layout.width)} style={styles.run}>
            <View style={styles.track}>
              <View style={[styles.chosen, { left: along(low), width: along(high - low) }]} />
            </View>
            {stops.map((stop, handle) => (
              <View
                key={labels[handle]}
                accessible
                // iOS sets the Adjustable trait for this value, but not for `role="slider"`.
                accessibilityRole="adjustable"
                tabIndex={0}
                aria-label={labels[handle]}
                aria-valuemin={0}
                aria-valuemax={end}
                aria-valuenow={stop}
                aria-valuetext={describe(stop)}
                accessibilityActions={SWIPES}
                onAccessibilityAction={(event) => step(handle, event.nativeEvent.actionName)}
                onKeyDown={(event) => pressKey(handle, event)}
                style={[styles.handle, { left: along(stop) }]}
              >
                <View style={styles.knob} />
              </View>
            ))}
          </View>
        </View>
      </GestureDetector>
      <Row spread aria-hidden>
        {[0, end].map((stop) => (
          <Text key={stop} variant="caption" tone="soft">
            {describe(stop)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: TOUCH / 2 },
  run: { height: TOUCH, justifyContent: 'center' },
  track: { height: 4, borderRadius: RADIUS.pill, backgroundColor: COLORS.hairline },
  chosen: { height: 4, backgroundColor: COLORS.text },
  handle: {
    position: 'absolute',
    width: TOUCH,
    height: TOUCH,
    marginLeft: -TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    cursor: 'pointer',
  },
  knob: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: COLORS.screen,
    backgroundColor: COLORS.text,
    boxShadow: SHADOWS.float,
  },
});
