import { todayIn } from '@roomwren/rules/stay';
import { formatDates, formatDay, formatDeadline, formatInstant } from './dates';

test('dates are as short as they can be', () => {
  const june = { checkIn: '2027-06-13', checkOut: '2027-06-14' };
  expect(formatDates(june)).toBe('13–14 Jun');
  expect(formatDates(june, { weekdays: true })).toBe('Sun 13 – Mon 14 Jun');
  expect(formatDates({ checkIn: '2027-03-30', checkOut: '2027-04-02' })).toBe('30 Mar – 2 Apr');
});

describe('more than 330 days ahead', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-09T12:00Z') }));
  afterEach(() => jest.useRealTimers());

  test('formatDay includes the year', () => {
    expect(formatDay('2028-02-13')).toBe('13 Feb 2028');
  });

  test('formatDates includes the year', () => {
    expect(formatDates({ checkIn: '2028-02-13', checkOut: '2028-02-20' })).toBe('13–20 Feb 2028');
  });
});

test("a deadline shows in the hotel's time, and in the phone's where that differs", () => {
  const deadline = '2027-10-26T00:00+09:00';
  expect(formatDeadline(deadline, 'Asia/Tokyo', 'America/Los_Angeles')).toEqual({
    hotel: '26 Oct, 00:00 hotel time',
    device: '25 Oct, 08:00 your time',
  });
  expect(formatDeadline(deadline, 'Asia/Tokyo', 'Asia/Seoul').device).toBeNull();
});

test.each([
  ['Asia/Kolkata', '2027-06-02 01:30'],
  ['Europe/Kyiv', '2027-06-01 23:00'],
  ['America/Ciudad_Juarez', '2027-06-01 14:00'],
  ['America/Coyhaique', '2027-06-01 17:00'],
  ['Etc/GMT-5', '2027-06-02 01:00'],
  ['Etc/GMT+10', '2027-06-01 10:00'],
])('%s keeps its clocks on a phone that does not list it', (zone, clock) => {
  const instant = new Date('2027-06-01T20:00Z');
  expect(formatInstant(instant, zone, 'yyyy-MM-dd HH:mm')).toBe(clock);
  expect(todayIn(zone, instant)).toBe(clock.slice(0, 10));
});
