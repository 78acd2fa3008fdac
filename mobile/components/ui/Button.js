import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACE, TOUCH } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const TONES = { main: 'text', routine: 'text', outline: 'text', link: 'link', danger: 'bad' };

/**
 * @param {object} props
 * @param {string} props.title
 * @param {keyof typeof TONES} [props.variant] A screen has one `main`, its warm action.
 * @param {boolean} [props.compact]
 * @param {string} [props.icon]
 * @param {boolean} [props.busy] Shows a spinner and ignores presses, but keeps the focus.
 */
export default function Button({
  title,
  variant = 'main',
  compact,
  icon,
  busy,
  onPress,
  style,
  ...rest
}) {
  const tone = TONES[variant];
  const small = compact || variant === 'link';
  const shape = small ? styles.small : styles.large;
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        shape,
        styles[variant],
        variant === 'main' && !small && styles.glow,
        style,
      ]}
      {...rest}
    >
      {variant === 'main' && (
        <LinearGradient
          colors={[COLORS.main, COLORS.mainDeep]}
          style={[StyleSheet.absoluteFill, { borderRadius: shape.borderRadius }]}
        />
      )}
      {busy && <ActivityIndicator aria-hidden color={COLORS[tone]} />}
      {icon && !busy && <Icon name={icon} size={small ? 16 : 20} tone={tone} />}
      <Text variant={small ? 'smallStrong' : 'heading'} tone={tone} centred>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  large: { minHeight: 54, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.lg },
  small: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
  glow: { boxShadow: SHADOWS.glow },
  main: { backgroundColor: COLORS.main },
  routine: { backgroundColor: COLORS.routine },
  outline: { borderWidth: 1, borderColor: COLORS.edge },
  danger: { borderWidth: 1, borderColor: COLORS.bad },
  link: { paddingHorizontal: 0 },
});
