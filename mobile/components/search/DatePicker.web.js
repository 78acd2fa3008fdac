import { LIMITS } from '@roomwren/rules/limits';
import { checkOutRange } from '@roomwren/rules/stay';
import { useState } from 'react';
import { moveEnd } from '../../utils/stays';
import { Column, Text } from '../ui';
import DateEnds from './DateEnds';
import RangeCalendar from './RangeCalendar';

const PROMPTS = {
  checkIn: 'Pick the day you arrive',
  checkOut: `Now the day you leave, within ${LIMITS.nights} nights`,
};

/** The browser's twin of the system's picker: one press sets check-in, and the next check-out. */
export default function DatePicker({ dates, arrivals, onChange }) {
  const [active, setActive] = useState('checkIn');
  const { last } = active === 'checkIn' ? arrivals : checkOutRange(dates.checkIn);

  function pick(day) {
    const end = day > dates.checkIn ? active : 'checkIn';
    onChange(moveEnd(dates, end, day));
    setActive(end === 'checkIn' ? 'checkOut' : 'checkIn');
  }

  return (
    <Column gap="sm">
      <DateEnds dates={dates} active={active} onPress={setActive} />
      <RangeCalendar
        dates={dates}
        first={arrivals.first}
        last={checkOutRange(arrivals.last).last}
        lastEnabled={last}
        onPick={pick}
      />
      <Text variant="small" tone="soft" centred aria-live="polite">
        {PROMPTS[active]}
      </Text>
    </Column>
  );
}
