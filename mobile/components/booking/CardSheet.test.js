import { render, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import CardSheet from './CardSheet';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone', expoConfig: { scheme: 'roomwren' } },
}));

const SHEET = 'https://pay.example.com/sheets/1';
const RETURN = 'roomwren://payment-return';

test.each([
  ['follows its return link', async () => ({ type: 'success', url: RETURN })],
  ['is dismissed', async () => ({ type: 'dismiss' })],
  ['finds no browser', () => Promise.reject(new Error('No matching browser'))],
])('the sheet opens once, and reports its end when it %s', async (_, outcome) => {
  openAuthSessionAsync.mockReset().mockImplementation(outcome);
  const onClose = jest.fn();
  const { rerender } = render(<CardSheet url={SHEET} onClose={jest.fn()} />);
  rerender(<CardSheet url={SHEET} onClose={onClose} />);

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  expect(openAuthSessionAsync.mock.calls).toEqual([[SHEET, RETURN, expect.anything()]]);
});
