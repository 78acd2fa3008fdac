import { StyleSheet, View } from 'react-native';
import { MAP_COLORS } from '../../constants/map';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import { rulerAt } from '../../utils/map/ruler';
import MapText from './MapText';

const INSET = SPACE.sm;
const PADDING = 6;
const HEIGHT = 28;

/** The part of a map's window that the scale covers. */
export function scaleBox({ height, scale }) {
  const width = rulerAt(scale).px + 2 * PADDING;
  return { x: INSET + width / 2, y: height - INSET - HEIGHT / 2, width, height: HEIGHT };
}

export default function ScaleBar({ scale }) {
  const { px, label } = rulerAt(scale);
  return (
    <View aria-hidden testID="map-scale" style={styles.scale}>
      <MapText variant="caption" tone="soft">
        {label(1)}
      </MapText>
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
    padding: PADDING,
    paddingTop: 1,
    borderRadius: RADIUS.sm,
    backgroundColor: MAP_COLORS.land,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: COLORS.soft },
});
