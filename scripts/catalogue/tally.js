const MOST_LISTED = 1000;
const EXAMPLES_PER_REASON = 5;

const count = (number) => number.toLocaleString('en');

/** Counts a file's rows, and keeps enough of the rejected ones to show what went wrong. */
export class Tally {
  read = 0;
  rejected = 0;
  /** The first usable record, by which a person can tell that the right columns were read. */
  first;
  #listed = [];
  #byReason = new Map();
  #onRejection;

  /** @param {(rejection: { row, reason, value }) => void} [onRejection] Hears of every one. */
  constructor(onRejection) {
    this.#onRejection = onRejection;
  }

  get accepted() {
    return this.read - this.rejected;
  }

  reject(rejection) {
    this.rejected += 1;
    if (this.rejected <= MOST_LISTED) this.#listed.push(rejection);
    const alike = this.#byReason.get(rejection.reason) ?? { rows: 0, examples: [] };
    if (++alike.rows <= EXAMPLES_PER_REASON) alike.examples.push(rejection);
    this.#byReason.set(rejection.reason, alike);
    this.#onRejection?.(rejection);
  }

  toJSON() {
    const { read, accepted, rejected } = this;
    return { read, accepted, rejected, rejections: this.#listed };
  }

  toString() {
    const example = ({ row, value }) => `row ${row}${value ? ` ${JSON.stringify(value)}` : ''}`;
    const reasons = [...this.#byReason].map(([reason, { rows, examples }]) => {
      const more = rows > examples.length ? ', …' : '';
      return `  ${count(rows)} × ${reason}: ${examples.map(example).join(', ')}${more}`;
    });
    const totals = `Read ${count(this.read)} rows: ${count(this.accepted)} accepted, ${count(this.rejected)} rejected.`;
    return [totals, ...reasons].join('\n');
  }
}

/** A record's plain values on one line. */
export const describeRecord = ({ row, geometry: _outline, ...values }) =>
  `Row ${row} reads as ${JSON.stringify(values, (_, value) => (value === null || value?.length === 0 ? undefined : value))}`;

/** @param {import('./load/staging.js').Outcome} outcome */
export const describeOutcome = ({ added, updated, unchanged, merged }) =>
  `${count(added)} added, ${count(updated)} updated, ${count(unchanged)} unchanged, ${count(merged)} merged as repeats.`;
