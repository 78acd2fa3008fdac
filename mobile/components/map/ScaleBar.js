import { StyleSheet, View } from 'react-native';
import { COLORS, SPACE } from '../../constants/theme';
import { rulerAt } from '../../utils/map/ruler';
import Label from './Label';

const INSET = SPACE.md;
const HEIGHT = 22;

/** The part of a map's window that the scale covers. */
export function scaleBox({ height, scale }) {
  const { px } = rulerAt(scale);
  return { x: INSET + px / 2, y: height - INSET - HEIGHT / 2, width: px, height: HEIGHT };
}

export default function ScaleBar({ scale }) {
  const { px, label } = rulerAt(scale);
  return (
    <View aria-hidden testID="map-scale" style={styles.scale}>
      <Label text={label(1)} tone="soft" quiet />
      <View style={[styles.bar, { width: px }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: INSET,
    bottom: INSET,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: COLORS.soft },
});
