import { LIMITS } from '@roomwren/rules/limits';
import { shiftDay, staySchema } from '@roomwren/rules/stay';
import * as v from 'valibot';
import { CommandError } from '../lib/command.js';

/** Returns `input` as `schema` reads it, or ends the command with every fault. */
export function parseOptions(schema, input) {
  const { issues, output } = v.safeParse(schema, input);
  if (issues) throw new CommandError([...new Set(issues.map(({ message }) => message))].join('\n'));
  return output;
}

const stayOptionsSchema = v.object({
  ...v.partial(v.omit(staySchema, ['checkOut'])).entries,
  nights: v.message(
    v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(LIMITS.nights)),
    `--nights takes 1 to ${LIMITS.nights}.`,
  ),
});

/** As much of a stay as --check-in, --nights, --rooms and --guests give. */
export function stayFrom(options) {
  const { nights, ...stay } = parseOptions(stayOptionsSchema, options);
  return stay.checkIn ? { ...stay, checkOut: shiftDay(stay.checkIn, nights) } : stay;
}
