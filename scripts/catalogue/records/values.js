import { format, isValid, parse } from 'date-fns';
import { CommandError } from '../../lib/command.js';

/** Why one row cannot be used. Not an Error: a dump may have millions, and none needs a trace. */
export class Rejection {
  /** @param {string} reason The same for every row with this fault. @param {unknown} [value] */
  constructor(reason, value) {
    this.reason = reason;
    this.value = toText(value).slice(0, 80) || undefined;
  }
}

const ENTITIES = { '&amp;': '&', '&quot;': '"', '&apos;': "'", '&#39;': "'", '&nbsp;': ' ' };
const ALREADY_TIDY = /^\w+(?:[,.]?[ -]\w+)*$/;

/** A cell as one tidy line of text; empty for anything but text or a number. */
export function toText(value) {
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string') return '';
  if (ALREADY_TIDY.test(value)) return value;
  const line = value
    .toWellFormed()
    .replace(/<\/?(?:b|i|em|strong|p|br|span)\b[^<>]*>/gi, ' ')
    .replace(/&(?:amp|quot|apos|#39|nbsp);/g, (entity) => ENTITIES[entity])
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
  // These marks are how an export keeps a spreadsheet from working a cell out.
  return line.replace(/^'(?=[=+\-@])|^="(.*)"$/, '$1').normalize('NFC');
}

/** Text that a record cannot do without. */
export function neededText(value, what, mostChars = 200) {
  const text = toText(value);
  if (!text) throw new Rejection(`no ${what}`);
  if (text.length > mostChars) throw new Rejection(`${what} over ${mostChars} characters`, text);
  return text;
}

/** A list, whether the file has a real one or separates its items in a cell. */
export const toList = (value, separator = /[,;|]/) =>
  (Array.isArray(value) ? value : toText(value).split(separator)).map(toText).filter(Boolean);

/** An id, without the ".0" that data tools add to whole numbers. */
export const toId = (value) => toText(value).replace(/^(\d+)\.0+$/, '$1');

/**
 * Reads one file's numbers, which may group their thousands. Unless `decimal` gives the mark, the
 * import stops at "1,234" before any sure decimal comma, and at "1.234" in a file that has one.
 * @param {',' | '.'} [decimal]
 * @returns {(value: unknown) => number}
 */
export function amountReader(decimal) {
  let hasCommas = false;
  const doubtful = {};
  return (value) => {
    if (typeof value === 'number') return value;
    const text = toText(value).normalize('NFKC').replace(/[ '’]/g, '');
    const endsAfterComma = /^[^,]*,[^,.]*$/.test(text);
    if (/^[1-9]\d{0,2}[,.]\d{3}$/.test(text)) doubtful[text.at(-4)] = text;
    else hasCommas ||= endsAfterComma;

    const unclear = !decimal && doubtful[hasCommas ? '.' : ','];
    if (unclear) {
      throw new CommandError(`"${unclear}" can be read two ways. Add --decimal , or --decimal .`);
    }
    const isComma = decimal ? decimal === ',' : endsAfterComma;
    return Number(isComma ? text.replaceAll('.', '').replace(',', '.') : text.replaceAll(',', ''));
  };
}

const ISO_DAY = 'yyyy-MM-dd';
const DAY_FORMATS = ['yyyy M d', 'yyyyMMdd', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const NUMERIC_FORMATS = { dmy: ['d M yy', 'd M yyyy'], mdy: ['M d yy', 'M d yyyy'] };
const TIME_OF_DAY = /[T ]\d\d?:\d\d.*/;

/**
 * A calendar day as YYYY-MM-DD. "01/02/2027" stops the import unless `order` says how to read it.
 * @param {unknown} value
 * @param {'dmy' | 'mdy'} [order]
 */
export function toDay(value, order) {
  const text = toText(value).replace(TIME_OF_DAY, '');
  // A spreadsheet's day number counts from the end of 1899.
  if (/^\d{5}$/.test(text)) return format(new Date(1899, 11, 30 + Number(text)), ISO_DAY);
  // Nobody puts the month first with dots.
  const known = order ?? (text.includes('.') ? 'dmy' : null);
  const numeric = known ? NUMERIC_FORMATS[known] : Object.values(NUMERIC_FORMATS).flat();
  const days = [...DAY_FORMATS, ...numeric]
    .map((pattern) => parse(text.replace(/[-/., ]+/g, ' '), pattern, new Date()))
    .filter((date) => isValid(date) && date.getFullYear() > 1900)
    .map((date) => format(date, ISO_DAY));
  if (days.length === 0) throw new Rejection('not a date', text);
  if (days.some((day) => day !== days[0])) {
    throw new CommandError(`"${text}" can be read two ways. Add --date-order dmy or mdy.`);
  }
  return days[0];
}
