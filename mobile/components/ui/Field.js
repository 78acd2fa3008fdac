import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useId, useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { COLORS, faded, RADIUS, SPACE, TYPE } from '../../constants/theme';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import { InSheet } from './sheetContext';
import Text from './Text';

// Android paints a selection in exactly the colour given, which would drown white text.
const SELECTION = Platform.select({
  android: {
    selectionColor: faded(COLORS.link, 0.4),
    selectionHandleColor: COLORS.link,
    cursorColor: COLORS.link,
  },
  default: { selectionColor: COLORS.link },
});

// iOS leaves an input that scrolls by itself under the keyboard, so there it grows with its text.
const MULTILINE = Platform.select({ ios: { scrollEnabled: false, rows: undefined } });

/**
 * A text input with its label above and its hint or error below. Other props go to the input.
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} [props.hideLabel] For a search box, whose icon and placeholder say enough.
 * @param {string} [props.hint]
 * @param {string} [props.counter] Beside the label, such as "12 / 500".
 * @param {string} [props.error]
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} [props.trailing]
 */
export default function Field({
  label,
  hideLabel,
  hint,
  counter,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  // The sheet's own input throws on blur in a browser, where there is no keyboard to avoid.
  const Input = use(InSheet) && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  const note = error || hint;
  const tracking = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };

  return (
    <Column gap="xs" style={style}>
      {!hideLabel && (
        <Row spread>
          <Text variant="smallStrong" tone="soft" aria-hidden>
            {label}
          </Text>
          {counter ? (
            <Text variant="caption" tone="soft">
              {counter}
            </Text>
          ) : null}
        </Row>
      )}
      <Row style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} />}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={COLORS.placeholder}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          onFocus={tracking(true, onFocus)}
          onBlur={tracking(false, onBlur)}
          style={[styles.input, input.multiline && styles.multiline]}
          {...SELECTION}
          {...input}
          {...(input.multiline && MULTILINE)}
        />
        {trailing}
      </Row>
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'bad' : 'soft'}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.edge,
    backgroundColor: COLORS.deepest,
  },
  focused: { borderColor: COLORS.link, boxShadow: `0 0 0 1px ${COLORS.link}` },
  invalid: { borderColor: COLORS.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingRight: SPACE.md,
    color: COLORS.text,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
