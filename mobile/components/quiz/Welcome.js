import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, faded, SPACE } from '../../constants/theme';
import { Button, IconTile, Rise, Row, Screen, Text, Wordmark } from '../ui';

const PROMISES = [
  { icon: 'pricetags-outline', tone: 'link', words: 'The lowest total, taxes and fees included' },
  { icon: 'sparkles-outline', tone: 'good', words: 'Ranked by your answers, never by who pays' },
  { icon: 'key-outline', tone: 'caution', words: 'Which rooms to ask for, and which to avoid' },
];
const CLEAR = faded(COLORS.screen, 0);

/** The first screen: what Roomwren is for, and the way into the quiz or past it. */
export default function Welcome({ onStart, onSkip, onSignIn }) {
  const { top } = useSafeAreaInsets();
  const footer = (
    <>
      <Button title="Find my match" onPress={onStart} />
      <Row spread>
        <Button variant="link" title="Sign in" onPress={onSignIn} />
        <Button variant="link" title="Skip for now" onPress={onSkip} />
      </Row>
    </>
  );

  return (
    <Screen bleed footer={footer}>
      <View style={[styles.picture, { paddingTop: top + SPACE.xl }]}>
        <Image
          source={require('../../assets/welcome.webp')}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[faded(COLORS.deepest, 0.5), CLEAR, CLEAR, COLORS.screen]}
          locations={[0, 0.25, 0.7, 1]}
          style={StyleSheet.absoluteFill}
        />
        <Wordmark />
      </View>
      <Rise style={styles.words}>
        <Text variant="hero" level={1}>
          {'Four questions to\n'}
          <Text tone="warm">your kind of hotel.</Text>
        </Text>
        {PROMISES.map(({ icon, tone, words }) => (
          <Row key={icon} gap="md">
            <IconTile icon={icon} tone={tone} size={34} />
            <Text variant="small">{words}</Text>
          </Row>
        ))}
      </Rise>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 170, paddingHorizontal: SPACE.gutter },
  words: { gap: SPACE.md, paddingHorizontal: SPACE.gutter },
});
