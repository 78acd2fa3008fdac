import { Platform, Pressable, StyleSheet } from 'react-native';
import { feelChoice } from '../../lib/haptics';

const CHOICE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of everything that can be tapped: it has a role, and shows that it was pressed. */
export default function Touchable({ role = 'button', disabled, onPress, style, ...rest }) {
  const isChoice = CHOICE_ROLES.includes(role);

  const press = (event) => {
    if (isChoice) feelChoice();
    onPress?.(event);
  };
  // On the web, Space presses only buttons unless it is told to.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press(event);
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      {...(isChoice && Platform.OS === 'web' && { onKeyDown: pressOnSpace })}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.5 },
});
