import { bookingWith } from '../jest/trips';
import { arrangeTrips, countdownWords } from './trips';

function idsAt(instant, trips) {
  const lists = arrangeTrips(
    { bookings: [], handoffs: [], visits: [], ...trips },
    Date.parse(instant),
  );
  return Object.entries(lists).flatMap(([name, list]) => list.map(({ id }) => `${name}: ${id}`));
}

test("a stay is upcoming until its check-out day ends on the hotel's calendar", () => {
  const bookings = [bookingWith()];
  expect(idsAt('2027-10-29T23:59+09:00', { bookings })).toEqual(['upcoming: booking']);
  expect(idsAt('2027-10-30T00:00+09:00', { bookings })).toEqual(['past: booking']);
});

test('of several failed tries at one stay, only the last shows, and none once it is booked', () => {
  const tries = ['failed', 'failed', 'confirmed'].map((status, at) =>
    bookingWith({ id: `try ${at + 1}`, status, createdAt: `2027-10-01T10:0${at}:00+00:00` }),
  );
  expect(idsAt('2027-10-02', { bookings: tries.slice(0, 2) })).toEqual(['failed: try 2']);
  expect(idsAt('2027-10-02', { bookings: tries })).toEqual(['upcoming: try 3']);
});

test('repeated visits to one seller show once, until the stay is over', () => {
  const visit = (id, day, changes) => bookingWith({ id, openedAt: `2027-10-0${day}`, ...changes });
  const trips = {
    handoffs: [visit('first', 1), visit('elsewhere', 2, { seller: { id: 'other' } })],
    visits: [visit('again', 3)],
  };
  expect(idsAt('2027-10-04', trips)).toEqual(['handoffs: again', 'handoffs: elsewhere']);
  expect(idsAt('2027-11-01', trips)).toEqual([]);
});

test.each([
  ['25', 'In 2 days'],
  ['26', 'Tomorrow'],
  ['27', 'Today'],
  ['28', 'Staying now'],
])('on %s October, a stay from the 27th reads "%s"', (day, words) => {
  expect(countdownWords(bookingWith(), Date.parse(`2027-10-${day}T00:30+09:00`))).toBe(words);
});
