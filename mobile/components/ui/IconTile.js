import { StyleSheet, View } from 'react-native';
import { COLORS, faded, RADIUS } from '../../constants/theme';
import Icon from './Icon';

/** An icon on a square tinted in its own tone. */
export default function IconTile({ icon, tone = 'link', size = 38 }) {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: faded(COLORS[tone], 0.14) },
      ]}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.md, alignItems: 'center', justifyContent: 'center' },
});
