import { shiftDay } from '@roomwren/rules/stay';
import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { COLORS, TOUCH, TYPE } from '../../constants/theme';
import { monthsBetween, weeksOf } from '../../utils/calendar';
import { formatDay } from '../../utils/dates';
import { IconButton, Row, Text } from '../ui';
import CalendarDay from './CalendarDay';

const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -7, ArrowDown: 7 };
const MONTH_MENU = {
  minHeight: TOUCH,
  border: 0,
  background: COLORS.screen,
  color: COLORS.text,
  fontFamily: TYPE.heading.fontFamily,
  fontSize: TYPE.heading.fontSize,
  fieldSizing: 'content',
  cursor: 'pointer',
};

/**
 * One month of the days from `first` to `last`, with the stay marked on it. The grid is a single
 * tab stop: arrow keys move a cursor through it, and the month follows the cursor.
 */
export default function RangeCalendar({ dates, first, last, lastEnabled, onPick }) {
  const [cursor, setCursor] = useState(dates.checkIn);
  const cursorRef = useRef(null);
  const month = cursor.slice(0, 7);
  const months = monthsBetween(first, last);
  const weeks = weeksOf(month);
  const isEnabled = (day) => day >= first && day <= lastEnabled;
  const showMonth = (next) => setCursor(next === months[0] ? first : `${next}-01`);

  function moveCursor(event) {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    const day = shiftDay(cursor, KEY_STEPS[event.key]);
    if (!isEnabled(day)) return;
    flushSync(() => setCursor(day));
    cursorRef.current.focus();
  }

  const turnBy = (step) => {
    const next = months[months.indexOf(month) + step];
    return { tone: 'link', disabled: !next, onPress: () => showMonth(next) };
  };

  return (
    <View>
      <Row spread>
        <IconButton icon="chevron-back" label="Previous month" {...turnBy(-1)} />
        <select
          aria-label="Month"
          value={month}
          onChange={(event) => showMonth(event.target.value)}
          style={MONTH_MENU}
        >
          {months.map((option) => (
            <option key={option} value={option}>
              {formatDay(option, 'MMMM yyyy')}
            </option>
          ))}
        </select>
        <IconButton icon="chevron-forward" label="Next month" {...turnBy(1)} />
      </Row>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0].map((day) => (
          <Text key={day} variant="captionStrong" tone="soft" centred style={styles.cell}>
            {formatDay(day, 'EEEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week} onKeyDown={moveCursor}>
          {week.map((day) => (
            <View key={day} style={styles.cell}>
              {day.startsWith(month) && (
                <CalendarDay
                  ref={day === cursor ? cursorRef : undefined}
                  tabIndex={day === cursor ? 0 : -1}
                  day={day}
                  dates={dates}
                  isToday={day === first}
                  disabled={!isEnabled(day)}
                  onPress={() => {
                    setCursor(day);
                    onPick(day);
                  }}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: 6 },
  week: { flexDirection: 'row', minHeight: TOUCH },
  cell: { flex: 1 },
});
