import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, faded, RADIUS, SPACE, TOUCH } from '../../constants/theme';
import { Icon, Photo, Row, Text, Touchable } from '../ui';

export const GALLERY_HEIGHT = 270;

// Keeps the status bar readable over a pale photo.
const SHADE = [faded(COLORS.deepest, 0.6), faded(COLORS.deepest, 0)];

const Step = ({ icon, label, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.step}>
    <Icon name={icon} size={15} tone="text" />
  </Touchable>
);

/** A hotel's photos. They turn by swipe, or by the arrows either side of the counter. */
export default function Gallery({ name, photoUrls }) {
  const strip = useRef(null);
  const frame = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const animated = !useReducedMotion();
  const [width, setWidth] = useState(frame.width);
  const [current, setCurrent] = useState(0);
  const count = photoUrls.length;
  const turn = (by) =>
    strip.current.scrollTo({ x: ((current + by + count) % count) * width, animated });

  if (count === 0) return <Photo style={styles.photo} />;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        role="group"
        aria-label="Photos"
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photoUrls.map((uri, at) => (
          <Photo
            key={at}
            uri={at <= current + 1 ? uri : null}
            label={`${name}, photo ${at + 1} of ${count}`}
            style={[styles.photo, { width }]}
          />
        ))}
      </ScrollView>
      <LinearGradient colors={SHADE} style={[styles.shade, { height: top * 1.5 }]} />
      {count > 1 && (
        <Row style={styles.counter}>
          <View style={styles.pill} />
          <Step icon="chevron-back" label="Previous photo" onPress={() => turn(-1)} />
          <Text variant="captionStrong" aria-live="polite" style={styles.count}>
            {`${current + 1} / ${count}`}
          </Text>
          <Step icon="chevron-forward" label="Next photo" onPress={() => turn(1)} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { height: GALLERY_HEIGHT },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  counter: { position: 'absolute', right: SPACE.sm, bottom: SPACE.xs, gap: 0 },
  // The pill is smaller than the arrows' touch targets, which reach beyond it.
  pill: {
    position: 'absolute',
    inset: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.deepest,
  },
  step: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  count: { marginHorizontal: -SPACE.sm, fontVariant: ['tabular-nums'], pointerEvents: 'none' },
});
