import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import Touchable from './Touchable';

/**
 * A panel with a hairline edge. With `onPress` it is one control; `flush` drops the padding, and
 * `selected` raises it with a green edge.
 */
export default function Card({ flush, selected, gap, style, ...rest }) {
  const Surface = rest.onPress ? Touchable : View;
  return (
    <Surface
      style={[
        styles.card,
        !flush && styles.padded,
        selected && styles.selected,
        gap && { gap: SPACE[gap] },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: COLORS.hairline,
    backgroundColor: COLORS.panel,
  },
  padded: { padding: SPACE.card },
  selected: { borderColor: COLORS.good, backgroundColor: COLORS.raised },
});
