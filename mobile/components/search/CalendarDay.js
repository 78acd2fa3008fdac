import { StyleSheet, View } from 'react-native';
import { COLORS, faded, RADIUS, TOUCH } from '../../constants/theme';
import { formatDay } from '../../utils/dates';
import { Text, Touchable } from '../ui';
import { END_LABELS } from './DateEnds';

const DISC = 40;

/** A day in the calendar: a warm disc at either end of the stay, and a band between them. */
export default function CalendarDay({ day, dates, isToday, ...rest }) {
  const end = Object.keys(END_LABELS).find((name) => dates[name] === day);
  const inStay = day >= dates.checkIn && day <= dates.checkOut;
  return (
    <Touchable
      aria-label={[formatDay(day, 'EEEE d MMMM yyyy'), END_LABELS[end]].filter(Boolean).join(', ')}
      aria-pressed={inStay}
      aria-current={isToday ? 'date' : undefined}
      testID={`day-${day}`}
      style={styles.day}
      {...rest}
    >
      {inStay && <View style={[styles.band, styles[end]]} />}
      <View style={[styles.disc, isToday && styles.today, end && styles.end]}>
        <Text variant={inStay ? 'bodyStrong' : 'body'} tone={end ? 'deepest' : 'text'}>
          {formatDay(day, 'd')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  band: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    backgroundColor: faded(COLORS.warm, 0.2),
  },
  checkIn: { left: '50%' },
  checkOut: { right: '50%' },
  disc: {
    minWidth: DISC,
    minHeight: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 1, borderColor: COLORS.edge },
  end: { borderWidth: 0, backgroundColor: COLORS.warm },
});
