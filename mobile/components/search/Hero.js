import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, faded, SPACE } from '../../constants/theme';
import { Text, Wordmark } from '../ui';

const TALLEST = 288;
// What the form and the tab bar need, so that Search stays in view on a small phone.
const ROOM_BELOW = 380;
const toScrimColor = (opacity) => faded(COLORS.screen, opacity);
const TOP_SCRIM = { colors: [0.5, 0].map(toScrimColor), locations: [0, 0.3] };
const HEADLINE_SCRIM = { colors: [0, 0.86, 1].map(toScrimColor), locations: [0, 0.5, 0.85] };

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
      <LinearGradient {...TOP_SCRIM} style={StyleSheet.absoluteFill} />
      <Wordmark style={styles.wordmark} />
      {/* The scrim wraps the headline, so that contrast holds at any hero height and font scale. */}
      <LinearGradient {...HEADLINE_SCRIM} style={styles.headline}>
        <Text variant="display" level={1}>
          Every rate.{'\n'}The <Text tone="warm">right room.</Text>
        </Text>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'space-between' },
  wordmark: { marginHorizontal: SPACE.gutter },
  headline: {
    paddingTop: 44,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.md,
  },
});
