import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACE } from '../../constants/theme';
import useGoBack from '../../hooks/useGoBack';
import { IconButton, Row, Text } from '../ui';

/** Back and Share, floating over the photos. Once `solid`, it is a header with the hotel's name. */
export default function HotelBar({ solid, title, subtitle, onShare, onLayout }) {
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(solid ? 1 : 0, { duration: 160 }) }));

  return (
    <Row
      gap="xs"
      onLayout={onLayout}
      style={[styles.bar, !solid && styles.clear, { paddingTop: top + SPACE.sm }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.ground, fade]} />
      <IconButton icon="chevron-back" label="Back" floating={!solid} onPress={goBack} />
      <Animated.View aria-hidden testID="hotel-bar-title" style={[styles.words, fade]}>
        <Text variant="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="soft" numberOfLines={2}>
          {subtitle}
        </Text>
      </Animated.View>
      {onShare && (
        <IconButton icon="share-outline" label="Share" floating={!solid} onPress={onShare} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  clear: { pointerEvents: 'box-none' },
  ground: {
    pointerEvents: 'none',
    borderBottomWidth: 1,
    borderColor: COLORS.hairline,
    backgroundColor: COLORS.screen,
  },
  words: { flex: 1, pointerEvents: 'none' },
});
