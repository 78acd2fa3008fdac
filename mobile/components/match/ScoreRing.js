import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COLORS, RADIUS } from '../../constants/theme';
import { Text } from '../ui';

const STROKE = 4;

/**
 * A match score in a ring that fills with it, and turns green at "Matches you".
 * @param {{ match: import('@roomwren/rules/match').Match, size?: number }} props
 */
export default function ScoreRing({ match, size = 48, style }) {
  const middle = size / 2;
  const ring = { cx: middle, cy: middle, r: middle - STROKE, fill: 'none', strokeWidth: STROKE };
  const length = 2 * Math.PI * ring.r;
  return (
    <View
      accessible
      role="img"
      aria-label={`Match score ${match.score} of 100`}
      style={[styles.disc, { width: size, height: size }, style]}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...ring} stroke={COLORS.hairline} />
        <Circle
          {...ring}
          stroke={match.matches ? COLORS.good : COLORS.link}
          strokeDasharray={[(length * match.score) / 100, length]}
        />
      </Svg>
      <Text variant="title" allowFontScaling={false} style={{ fontSize: size / 3 }}>
        {String(match.score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.deepest,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
