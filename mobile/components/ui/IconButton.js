import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, TOUCH } from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round button with only an icon. `floating` gives it a dark disc, for use over pictures. */
export default function IconButton({ icon, label, tone = 'text', floating, style, ...rest }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, floating && styles.floating, style]}
      {...rest}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: COLORS.scrim },
});
