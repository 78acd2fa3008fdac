import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE, TYPE } from '../../constants/theme';
import { Text } from '../ui';

const NARROWEST_FOR_COLUMNS = 300;
const NARROWEST_FOR_LONG_TOTALS = 380;
// In characters: a stay in rupiah runs to sixteen.
const LONG_TOTAL = 9;

// A line with nothing to say still takes its height.
const Line = ({ children, ...text }) => (
  <Text variant="caption" tone="soft" numberOfLines={1} {...text}>
    {children ?? '\u00a0'}
  </Text>
);

/** A card's seller and price, in the same number of lines whatever they say. */
export default function CardPrice({ price }) {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  const pair = room >= NARROWEST_FOR_COLUMNS && styles.columns;
  const isCramped = price.total?.length > LONG_TOTAL && room < NARROWEST_FOR_LONG_TOTALS;
  return (
    <View>
      <View style={pair}>
        <Line testID="card-seller" variant="smallStrong" tone="text">
          {price.seller}
        </Line>
        <Line
          testID="card-total"
          variant="title"
          tone="text"
          style={[styles.amount, isCramped && styles.smaller]}
        >
          {price.total}
        </Line>
      </View>
      <View style={pair}>
        <Line>{isCramped ? price.sourceCount : price.sources}</Line>
        <Line style={styles.amount}>{price.nightly}</Line>
      </View>
      <View style={pair}>
        <Line>{price.meal}</Line>
        <Line style={styles.amount}>{price.due}</Line>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  amount: { flexShrink: 0 },
  smaller: { fontSize: TYPE.heading.fontSize },
});
