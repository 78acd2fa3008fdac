import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Notice from './Notice';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('an error notice is announced to the screen reader', () => {
  render(<Notice tone="bad" title="Not sent" message="Try again." />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Not sent. Try again.']]);
});

test('an informational notice is not announced', () => {
  render(<Notice message="Prices include taxes." />);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
