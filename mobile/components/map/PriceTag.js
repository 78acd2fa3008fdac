import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACE, TYPE } from '../../constants/theme';
import { formatCount, plural } from '../../utils/words';
import { Icon } from '../ui';
import MapText from './MapText';

/**
 * A hotel's total and score, or a cluster's lowest total and size. Sparkles mark "Matches you", and
 * the chosen tag fills.
 */
function PriceTag({ price, count, score, matching, chosen }) {
  const matches = matching > 0;
  const ink = (tone) => (chosen ? 'deepest' : tone);
  const total = (
    <MapText tone={ink('text')} style={styles.price}>
      {price}
    </MapText>
  );

  if (count > 1) {
    return (
      <View style={[styles.tag, styles.cluster, chosen && styles.chosen]}>
        <MapText variant="caption" tone={ink('soft')} style={styles.line}>
          from {total}
        </MapText>
        <View style={styles.row}>
          <MapText variant="caption" tone={ink('soft')}>
            {plural(count, 'hotel')}
          </MapText>
          {matches && <Icon name="sparkles" size={10} tone={ink('good')} />}
          {matches && <MapText tone={ink('good')}>{formatCount(matching)}</MapText>}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.tag, styles.single, chosen && styles.chosen]}>
      <View style={styles.total}>{total}</View>
      {score !== undefined && (
        <View style={[styles.row, styles.score, matches && styles.match]}>
          {matches && <Icon name="sparkles" size={10} tone="deepest" />}
          <MapText tone={matches ? 'deepest' : 'soft'}>{String(score)}</MapText>
        </View>
      )}
    </View>
  );
}

export default memo(PriceTag);

const styles = StyleSheet.create({
  tag: { alignItems: 'center', borderColor: COLORS.warm, backgroundColor: COLORS.deepest },
  cluster: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.md, borderWidth: 1 },
  single: { flexDirection: 'row', padding: 2, borderRadius: RADIUS.pill, borderWidth: 1.5 },
  chosen: { borderColor: COLORS.text, backgroundColor: COLORS.warm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  line: { lineHeight: 18 },
  price: { fontFamily: TYPE.title.fontFamily, fontSize: TYPE.small.fontSize, lineHeight: 18 },
  total: { paddingHorizontal: 6, paddingVertical: 1 },
  score: {
    paddingHorizontal: SPACE.xs + 1,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.raised,
  },
  match: { backgroundColor: COLORS.good },
});
