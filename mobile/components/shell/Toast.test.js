import { act, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PHONE, raiseKeyboard } from '../../jest/phone';
import { showToast } from '../../stores/messages';
import Toast from './Toast';

const KEYBOARD_HEIGHT = 300;

test('a toast is positioned above an open keyboard', async () => {
  render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <Toast />
    </SafeAreaProvider>,
  );
  await raiseKeyboard(KEYBOARD_HEIGHT);
  await act(async () => showToast('Code sent'));

  const toast = screen.getByTestId('toast', { includeHiddenElements: true });
  expect(StyleSheet.flatten(toast.props.style).bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});
