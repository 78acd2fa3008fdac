import { shiftDay } from '@roomwren/rules/stay';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { DEVICE } from '../constants/device';

const MONDAY = 1;

// Only browsers draw this calendar. Those that know the region's week number Sunday 7, not 0.
const weekStartsOn = (new Intl.Locale(DEVICE.locale).getWeekInfo?.().firstDay ?? MONDAY) % 7;

/** Each month, as `YYYY-MM`, from that of the day `first` to that of the day `last`. */
export const monthsBetween = (first, last) =>
  eachMonthOfInterval({ start: parseISO(first), end: parseISO(last) }).map((month) =>
    format(month, 'yyyy-MM'),
  );

/** Six weeks of days that cover a `YYYY-MM` month: always six, so that a calendar keeps its height. */
export function weeksOf(month) {
  const start = format(startOfWeek(parseISO(month), { weekStartsOn }), 'yyyy-MM-dd');
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => shiftDay(start, week * 7 + weekday)),
  );
}
