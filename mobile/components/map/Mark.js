import { StyleSheet, View } from 'react-native';
import { COLORS, faded, RADIUS } from '../../constants/theme';
import { MARK_SIZE } from '../../utils/map/layout';
import { Icon } from '../ui';

/** A point that the map is about, such as the destination: an icon on a disc, in a halo. */
export default function Mark({ icon, tone, name }) {
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.halo, { backgroundColor: faded(COLORS[tone], 0.25) }]}
    >
      <View style={[styles.disc, { backgroundColor: COLORS[tone] }]}>
        <Icon name={icon} size={15} tone="deepest" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { width: MARK_SIZE, height: MARK_SIZE, padding: 6, borderRadius: RADIUS.pill },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
