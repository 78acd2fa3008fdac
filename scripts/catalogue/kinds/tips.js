import { foldText } from '@roomwren/rules/text';
import { loadTips } from '../load.js';
import { neededText, Rejection, toDay, toText } from '../records/values.js';
import { DATE_ORDER, HOTEL_FIELDS, hotelOf } from './common.js';

function kindOf(value) {
  const word = foldText(toText(value));
  if (/^(?:request|ask|recommend|good|best)/.test(word)) return 'request';
  if (/^(?:avoid|bad|worst)/.test(word)) return 'avoid';
  throw new Rejection('kind is neither "request" nor "avoid"', value);
}

/** A label reads on from "Request " or "Avoid ": "501-504" becomes "rooms 501–504". */
function labelOf(value) {
  const label = neededText(value, 'room', 100).replace(/(?<=\d) ?- ?(?=\d)/g, '–');
  if (/^\d+[a-z]?$/i.test(label)) return `room ${label}`;
  if (/^\d[\d–,& ]+$/.test(label)) return `rooms ${label}`;
  return label.replace(/^(?:Rooms?|Floors?|Suites?|An?|Any|The)\b/, (word) => word.toLowerCase());
}

/** @type {import('./index.js').Kind} */
export const tips = {
  summary: 'room tips, from CSV or JSON',
  fields: {
    ...HOTEL_FIELDS,
    kind: { option: 'kind', names: 'kind type tiptype advice' },
    room: { option: 'room', names: 'roomlabel room rooms roomnumber label' },
    reason: { option: 'reason', names: 'reason why tip note notes comment' },
    date: { option: 'date', names: 'updatedat updated lastupdated date' },
  },
  needs: [['hotel', 'hotelRef'], ['kind'], ['room'], ['reason']],
  options: [DATE_ORDER],
  load: loadTips,

  cleaner:
    ({ dateOrder }) =>
    (values) => [
      {
        ...hotelOf(values),
        kind: kindOf(values.kind),
        roomLabel: labelOf(values.room),
        reason: neededText(values.reason, 'reason', 500),
        updatedAt: values.date ? toDay(values.date, dateOrder) : undefined,
      },
    ],
};
