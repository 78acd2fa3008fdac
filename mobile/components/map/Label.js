import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_COLORS } from '../../constants/map';
import { RADIUS, SPACE } from '../../constants/theme';
import { WIDEST_LABEL } from '../../utils/map/labels';
import { Icon } from '../ui';
import MapText from './MapText';

/** A name on a map, on just enough backing to be read over lines and dots. */
function Label({ text, icon, tone, quiet, flipped }) {
  return (
    <View style={[styles.label, flipped && styles.flipped]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <MapText variant={quiet ? 'caption' : 'captionStrong'} tone={tone}>
        {text}
      </MapText>
    </View>
  );
}

export default memo(Label);

const styles = StyleSheet.create({
  label: {
    maxWidth: WIDEST_LABEL,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: MAP_COLORS.backing,
  },
  flipped: { flexDirection: 'row-reverse' },
});
