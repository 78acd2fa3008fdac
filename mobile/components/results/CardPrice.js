import { StyleSheet, View } from 'react-native';
import { SPACE, TWO_COLUMN_MIN_WIDTH, TYPE } from '../../constants/theme';
import useScaledWidth from '../../hooks/useScaledWidth';
import { Text } from '../ui';

const LONG_TOTAL_MIN_WIDTH = 380;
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
  const scaledWidth = useScaledWidth();
  const pair = scaledWidth >= TWO_COLUMN_MIN_WIDTH && styles.columns;
  const isCramped = price.total?.length > LONG_TOTAL && scaledWidth < LONG_TOTAL_MIN_WIDTH;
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
