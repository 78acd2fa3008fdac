import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { checkOutRange } from '@roomwren/rules/stay';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { moveEnd } from '../../utils/stays';
import { Column } from '../ui';
import DateEnds from './DateEnds';

// The system's pickers deal in instants on the phone's clock. Each day goes in as its noon there
// and is read back the same way, so neither the phone's zone nor a clock change can move it.
const noonOn = (day) => parseISO(`${day}T12:00`);
const dayOf = (instant) => format(instant, 'yyyy-MM-dd');

// The month and year wheels of the iOS calendar report each stop as a choice of the same day.
const isTurnOfWheel = (from, to) =>
  dayOf(addMonths(from, differenceInCalendarMonths(to, from))) === dayOf(to);

/**
 * The system's date picker: a dialog on Android, an inline calendar on iOS.
 * @param {object} props
 * @param {import('../../utils/stays').Dates} props.dates
 * @param {{ first: string, last: string }} props.arrivals The days on which a stay can begin.
 */
export default function DatePicker({ dates, arrivals, onChange }) {
  const [active, setActive] = useState('checkIn');

  function pickerFor(end) {
    const { first, last } = end === 'checkIn' ? arrivals : checkOutRange(dates.checkIn);
    return {
      mode: 'date',
      value: noonOn(dates[end]),
      minimumDate: noonOn(first),
      maximumDate: noonOn(last),
      onValueChange(_event, picked) {
        onChange(moveEnd(dates, end, dayOf(picked)));
        if (!isTurnOfWheel(noonOn(dates[end]), picked)) setActive('checkOut');
      },
    };
  }

  if (Platform.OS === 'android') {
    return <DateEnds dates={dates} onPress={(end) => DateTimePickerAndroid.open(pickerFor(end))} />;
  }
  return (
    <Column gap="sm">
      <DateEnds dates={dates} active={active} onPress={setActive} />
      {/* One picker for each end, so that a value never meets the other end's limits. */}
      <DateTimePicker
        key={active}
        display="inline"
        themeVariant="dark"
        accentColor={COLORS.warm}
        style={styles.calendar}
        {...pickerFor(active)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
