import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import StaySheet from './StaySheet';

const JUNE = { checkIn: '2027-06-01', checkOut: '2027-06-03', rooms: 2, guests: 3 };
const dayOf = (date) => format(date, 'yyyy-MM-dd');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-10T09:30Z') }));

function openSheet(props) {
  const onApply = jest.fn();
  const sheet = (open) => (
    <StaySheet open={open} stay={JUNE} onClose={jest.fn()} onApply={onApply} {...props} />
  );
  render(sheet(true));
  return {
    reopen: () => [false, true].forEach((open) => screen.rerender(sheet(open))),
    apply() {
      fireEvent.press(screen.getByRole('button', { name: /^Apply/ }));
      return onApply.mock.lastCall[0];
    },
  };
}

/** Presses one end of the stay and returns the props of the system's picker for it. */
function pickerFor(end) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${end},`)));
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('InlinePicker').props;
}

function pick(end, localTime) {
  const { onValueChange } = pickerFor(end);
  act(() => onValueChange({}, new Date(localTime)));
}

test.each([
  ['Pacific/Honolulu', '2027-03-09', '2028-07-21'],
  ['Pacific/Auckland', '2027-03-10', '2028-07-22'],
])('check-in for %s runs from its own today, %s, for 500 days', (timeZone, first, last) => {
  openSheet({ timeZone });
  const { minimumDate, maximumDate } = pickerFor('Check-in');
  expect([minimumDate, maximumDate].map(dayOf)).toEqual([first, last]);
});

test('check-out runs from 1 to 30 nights after the new check-in', () => {
  openSheet();
  pick('Check-in', '2027-06-13T12:00');
  const { minimumDate, value, maximumDate } = pickerFor('Check-out');
  const days = [minimumDate, value, maximumDate].map(dayOf);
  expect(days).toEqual(['2027-06-14', '2027-06-15', '2027-07-13']);
});

test('the days picked are the days applied, at whatever hour the picker reports them', () => {
  const { apply } = openSheet({ timeZone: 'Pacific/Kiritimati' });
  pick('Check-in', '2027-06-13T23:59');
  pick('Check-out', '2027-06-14T00:00');
  fireEvent.press(screen.getByRole('button', { name: 'Fewer rooms' }));
  expect(apply()).toEqual({ checkIn: '2027-06-13', checkOut: '2027-06-14', rooms: 1, guests: 3 });
});

test('dates that have passed give way to the coming weekend, and the party stays', () => {
  const { apply } = openSheet({ stay: { ...JUNE, checkIn: '2027-03-01', checkOut: '2027-03-04' } });
  expect(screen.getByText(/already passed/)).toBeOnTheScreen();
  expect(apply()).toEqual({ ...JUNE, checkIn: '2027-03-12', checkOut: '2027-03-14' });
});

test('closing the sheet drops what was not applied', () => {
  const { apply, reopen } = openSheet();
  pick('Check-in', '2027-06-13T12:00');
  reopen();
  expect(apply()).toEqual(JUNE);
});

if (Platform.OS === 'ios') {
  test('the calendar moves on to check-out after a day is tapped, not as its wheels turn', () => {
    openSheet();
    const active = () => screen.getByRole('radio', { checked: true });
    pick('Check-in', '2027-09-01T12:00');
    expect(active()).toHaveAccessibleName('Check-in, Wed 1 Sep');
    pick('Check-in', '2027-09-13T12:00');
    expect(active()).toHaveAccessibleName('Check-out, Wed 15 Sep');
  });
}
