import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Text } from '../ui';

const NARROWEST_FOR_COLUMNS = 300;

// A line with nothing to say still takes its height.
const Line = ({ children, ...text }) => (
  <Text variant="caption" tone="soft" numberOfLines={1} {...text}>
    {children ?? '\u00a0'}
  </Text>
);

/** A card's seller and price, in the same number of lines whatever they say. */
export default function CardPrice({ price }) {
  const { width, fontScale } = useWindowDimensions();
  const pair = width / fontScale >= NARROWEST_FOR_COLUMNS && styles.columns;
  return (
    <View>
      <View style={pair}>
        <Line testID="card-seller" variant="smallStrong" tone="text">
          {price.seller}
        </Line>
        <Line testID="card-total" variant="title" tone="text" style={styles.amount}>
          {price.total}
        </Line>
      </View>
      <View style={pair}>
        <Line>{price.sources}</Line>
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
});
