import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { COLORS, TYPE } from '../../constants/theme';

const Nested = createContext(false);

/**
 * All text. Inside another Text it inherits whatever it does not set.
 * @param {object} props
 * @param {keyof typeof TYPE} [props.variant]
 * @param {keyof typeof COLORS} [props.tone]
 * @param {1 | 2 | 3} [props.level] Makes it a heading for screen readers.
 * @param {boolean} [props.centred]
 */
export default function Text({ variant, tone, level, centred, style, children, ...rest }) {
  const nested = use(Nested);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={2}
      style={[
        !nested && styles.base,
        variants[variant],
        tone && { color: COLORS[tone] },
        centred && styles.centred,
        style,
      ]}
      {...rest}
    >
      {typeof children === 'string' ? children : <Nested value>{children}</Nested>}
    </NativeText>
  );
}

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({
  base: { ...TYPE.body, color: COLORS.text, flexShrink: 1 },
  centred: { textAlign: 'center' },
});
