import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACE, TYPE } from '../../constants/theme';
import { formatCount } from '../../utils/words';
import { Icon } from '../ui';
import MapText from './MapText';

/**
 * A hotel's total and score, or a cluster's lowest total and how many more it holds. Green, with
 * sparkles, marks "Matches you". The chosen tag fills.
 */
export default function PriceTag({ price, count, score, matches, chosen }) {
  const isCluster = count > 1;
  const extra = isCluster ? `+${formatCount(count - 1)}` : score?.toString();
  const isMatch = matches && !isCluster;
  return (
    <View style={[styles.tag, chosen && styles.chosen]}>
      <MapText tone={chosen ? 'deepest' : 'text'} style={styles.price}>
        {price}
      </MapText>
      {extra && (
        <View style={[styles.extra, isMatch && styles.match]}>
          {matches && <Icon name="sparkles" size={10} tone={isMatch ? 'deepest' : 'good'} />}
          <MapText tone={isMatch ? 'deepest' : 'soft'}>{extra}</MapText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: COLORS.warm,
    backgroundColor: COLORS.deepest,
  },
  chosen: { borderColor: COLORS.text, backgroundColor: COLORS.warm },
  price: {
    paddingHorizontal: 6,
    fontFamily: TYPE.title.fontFamily,
    fontSize: TYPE.small.fontSize,
    lineHeight: 20,
  },
  extra: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs + 1,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.raised,
  },
  match: { backgroundColor: COLORS.good },
});
