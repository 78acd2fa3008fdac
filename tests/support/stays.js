import { shiftDay, todayIn } from '@roomwren/rules/stay';

/**
 * A stay that begins `daysAhead` from today. Searches on the same dates share answers for five
 * minutes, so each test that steers a seller takes a day of its own.
 */
export function stayIn(daysAhead, { nights = 2, rooms = 1, guests = 2 } = {}) {
  const checkIn = shiftDay(todayIn('UTC', new Date()), daysAhead);
  return { checkIn, checkOut: shiftDay(checkIn, nights), rooms, guests };
}
