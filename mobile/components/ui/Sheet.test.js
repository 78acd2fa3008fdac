import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import Sheet from './Sheet';
import Text from './Text';

function openSheet() {
  const onClose = jest.fn();
  render(
    <Sheet open title="Sort by" onClose={onClose}>
      <Text>Price</Text>
    </Sheet>,
  );
  return onClose;
}

test.each([
  ['its Close button', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
  ['Android Back', () => screen.UNSAFE_getByType(Modal).props.onRequestClose()],
  ['the backdrop', () => fireEvent(screen.getByTestId('backdrop'), 'responderRelease')],
  ["VoiceOver's escape gesture", () => fireEvent(screen.getByText('Price'), 'accessibilityEscape')],
])('a sheet closes by %s', (_, close) => {
  const onClose = openSheet();
  close();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a closed sheet draws nothing', () => {
  render(<Sheet open={false} title="Sort by" />);
  expect(screen.toJSON()).toBeNull();
});
