import { Keyboard, TextInput } from 'react-native';

// Leaves a field's label in view above its input.
const LABEL_ROOM = 64;

/** Scrolls an input to the top of the scroll view that holds it. */
export const scrollToInput = (scroller, input) =>
  input.measureLayout(scroller.getInnerViewRef(), (_, y) =>
    scroller.scrollTo({ y: y - LABEL_ROOM }),
  );

/** Calls `listener` with the focused input once the keyboard is up. Returns a way to stop. */
export function onKeyboardShown(listener) {
  const watch = Keyboard.addListener('keyboardDidShow', () => {
    const input = TextInput.State.currentlyFocusedInput();
    if (input) listener(input);
  });
  return () => watch.remove();
}
