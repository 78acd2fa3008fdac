import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TOUCH } from '../../constants/theme';
import RangeSlider from './RangeSlider';

const STOP_LENGTH = 30;

function showSlider(stops) {
  const onMove = jest.fn();
  const describe = (stop) => `€${stop}00`;
  render(
    <RangeSlider
      labels={['From', 'To']}
      stops={stops}
      end={10}
      describe={describe}
      onMove={onMove}
    />,
  );
  return onMove;
}

const handle = (name) => screen.getByRole('adjustable', { name });

test("a screen reader's swipes move a handle a stop at a time, never onto the other", () => {
  const onMove = showSlider([3, 4]);
  const swipe = (name, actionName) =>
    fireEvent(handle(name), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(handle('To')).toHaveAccessibilityValue({ text: '€400' });
  swipe('From', 'increment');
  swipe('From', 'decrement');
  swipe('To', 'increment');
  expect(onMove.mock.calls).toEqual([
    [0, 2],
    [1, 5],
  ]);
});

test('a drag keeps the handle that it began nearest to', async () => {
  const onMove = showSlider([2, 8]);
  const at = (stop, state = State.ACTIVE) => ({ state, x: TOUCH / 2 + stop * STOP_LENGTH });
  fireEvent(handle('To'), 'layout', { nativeEvent: { layout: { width: 10 * STOP_LENGTH } } });
  // The detector takes up new callbacks after the render.
  await act(() => new Promise(setImmediate));
  fireGestureHandler(getByGestureTestId('range-drag'), [at(7, State.BEGAN), at(7), at(6), at(0)]);
  expect(onMove.mock.calls).toEqual([
    [1, 6],
    [1, 3],
  ]);
});
