const LABEL_WIDTH = 10;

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
        .map(([label, value]) => label.padEnd(LABEL_WIDTH) + forTerminal(value))
        .join('\n'),
    )
    .join('\n\n');
