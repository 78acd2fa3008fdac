import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACE, TOUCH } from '../../constants/theme';
import { SCALES } from '../../utils/map/camera';
import { IconButton } from '../ui';

const INSET = SPACE.sm;

/** The part of a map's window that the buttons cover. */
export const controlsBox = ({ width }) => ({
  x: width - INSET - TOUCH / 2,
  y: INSET + 1.5 * TOUCH,
  width: TOUCH,
  height: 3 * TOUCH,
});

/** Zoom buttons, and a way back to the first view. */
export default function Controls({ scale, onZoom, onHome }) {
  return (
    <View style={styles.controls}>
      <IconButton
        icon="add"
        label="Zoom in"
        disabled={scale >= SCALES.most}
        onPress={() => onZoom(2)}
      />
      <IconButton
        icon="remove"
        label="Zoom out"
        disabled={scale <= SCALES.least}
        onPress={() => onZoom(1 / 2)}
      />
      <IconButton icon="scan-outline" label="Recentre the map" tone="link" onPress={onHome} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: INSET,
    right: INSET,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.panel,
    boxShadow: `0 0 0 1px ${COLORS.hairline}, ${SHADOWS.float}`,
  },
});
