import { passing, priceHistogram } from '@roomwren/rules/filters';
import { toMinor } from '@roomwren/rules/money';
import { StyleSheet, View } from 'react-native';
import { COLORS, TOUCH } from '../../constants/theme';
import { changeFilters } from '../../stores/filters';
import { formatPrice } from '../../utils/money';
import { FILTER_LABELS } from '../../utils/results';
import { Section, Text } from '../ui';
import RangeSlider from './RangeSlider';

const TALLEST_BAR = 56;
const SHORTEST_BAR = 3;

function rangeWords(min, max, format) {
  if (min === null) return max === null ? 'Any price' : `Up to ${format(max)}`;
  return max === null ? `From ${format(min)}` : `${format(min)} – ${format(max)}`;
}

/**
 * A range of totals, under a histogram of the hotels that pass the other filters.
 * @param {{ rows: import('@roomwren/rules/results').Row[] }} props
 */
export default function PriceFilter({ rows, filters, currency }) {
  const totals = rows
    .filter(passing({ ...filters, price: { min: null, max: null } }))
    .map(({ offer }) => offer.shown.total);
  const { edges, counts } = priceHistogram(totals, toMinor(1, currency));
  const tallest = Math.max(...counts);
  const end = counts.length;
  const format = (amount) => formatPrice(amount, currency);

  const { min = null, max = null } = filters.price ?? {};
  const stopOf = (amount) => edges.filter((edge) => edge < amount).length;
  const low = min === null ? 0 : Math.min(stopOf(min), end - 1);
  const high = max === null ? end : Math.min(Math.max(stopOf(max), low + 1), end);

  function move(handle, stop) {
    const edge = stop === 0 || stop === end ? null : edges[stop];
    const price = handle === 0 ? { min: edge, max } : { min, max: edge };
    changeFilters({ price: price.min === null && price.max === null ? null : price });
  }

  return (
    <Section title={FILTER_LABELS.price}>
      <Text testID="price-range" variant="bodyStrong">
        {rangeWords(min, max, format)}
      </Text>
      <View>
        <View aria-hidden style={styles.bars}>
          {counts.map((count, bar) => (
            <View
              key={bar}
              style={[
                styles.bar,
                bar >= low && bar < high && styles.within,
                { height: count && Math.max(SHORTEST_BAR, (TALLEST_BAR * count) / tallest) },
              ]}
            />
          ))}
        </View>
        <RangeSlider
          labels={['Lowest total', 'Highest total']}
          stops={[low, high]}
          end={end}
          describe={(stop) => `${format(edges[stop])}${stop === end ? '+' : ''}`}
          onMove={move}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: TALLEST_BAR,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    // The bars stand on the slider's track, which runs between the middles of its handles.
    marginHorizontal: TOUCH / 2,
    marginBottom: 3 - TOUCH / 2,
  },
  bar: {
    flex: 1,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: COLORS.hairline,
  },
  within: { backgroundColor: COLORS.warm },
});
