import { stringify } from 'csv-stringify/sync';

const LABEL_WIDTH = 10;

const instant = (date) => `${date.toISOString().slice(0, 16).replace('T', ' ')} UTC`;

// Travellers' text could otherwise move the cursor, or pass for another record's lines.
const forTerminal = (text) =>
  text
    .split(/\r?\n/)
    .map((line) => line.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' '))
    .join(`\n${' '.repeat(LABEL_WIDTH)}`);

/** Records as paragraphs of labelled lines, for a terminal. */
export const asText = (records) =>
  records
    .map((record) =>
      Object.entries(record)
        .filter(([, value]) => value !== null)
        .map(
          ([label, value]) =>
            label.padEnd(LABEL_WIDTH) +
            (value instanceof Date ? instant(value) : forTerminal(value)),
        )
        .join('\n'),
    )
    .join('\n\n');

/** Records as CSV that a spreadsheet opens as UTF-8, and in which it finds no formula. */
export const asCsv = (records) =>
  stringify(records, {
    header: true,
    bom: true,
    quoted: true,
    escape_formulas: true,
    cast: { date: instant, string: (text) => text.trim() },
  });
