import { StyleSheet, View } from 'react-native';
import { COLORS, faded, RADIUS, SPACE, TOUCH } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * An outlined pill. Given `selected`, it is a checkbox (or, by `role`, a radio) that turns green
 * with a tick; without, a button.
 */
export default function Chip({ label, icon, selected, role, ...rest }) {
  return (
    <Touchable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {(selected || icon) && (
          <Icon name={selected ? 'checkmark' : icon} size={15} tone={selected ? 'text' : 'link'} />
        )}
        <Text variant="smallStrong" tone={selected ? 'text' : 'link'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLORS.edge,
  },
  selected: { borderColor: COLORS.good, backgroundColor: faded(COLORS.good, 0.14) },
});
