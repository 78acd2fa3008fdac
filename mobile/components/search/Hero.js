import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, faded, SPACE } from '../../constants/theme';
import { Text, Wordmark } from '../ui';

const TALLEST = 288;
// What the form and the tab bar need, so that Search stays in view on a small phone.
const ROOM_BELOW = 380;
const SHADE = [0.5, 0, 0.05, 0.86, 1].map((opacity) => faded(COLORS.screen, opacity));
const SHADE_STOPS = [0, 0.3, 0.5, 0.78, 0.92];

/** The picture, wordmark and headline atop the Search tab. */
export default function Hero() {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const size = {
    minHeight: Math.min(TALLEST, height - ROOM_BELOW),
    paddingTop: Math.max(top + SPACE.sm, SPACE.xl),
  };
  return (
    <View style={[styles.hero, size]}>
      <Image
        source={require('../../assets/hero.webp')}
        alt=""
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={SHADE} locations={SHADE_STOPS} style={StyleSheet.absoluteFill} />
      <Wordmark />
      <Text variant="display" level={1}>
        Every rate.{'\n'}The <Text tone="warm">right room.</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'space-between',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.md,
  },
});
