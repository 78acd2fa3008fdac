import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

/**
 * Children side by side, centred on one line.
 * @param {{ gap?: keyof typeof SPACE, spread?: boolean, wrap?: boolean, top?: boolean }} props
 */
export default function Row({ gap = 'sm', spread, wrap, top, style, ...rest }) {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACE[gap] },
        spread && styles.spread,
        wrap && styles.wrap,
        top && styles.top,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
