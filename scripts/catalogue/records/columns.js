import { foldText } from '@roomwren/rules/text';
import { CommandError } from '../../lib/command.js';

/**
 * @typedef {object} Field Something that a record can say, and the columns that say it.
 * @property {string} [names] Usual column names, folded and without spaces, the likeliest first.
 * @property {RegExp} [like] Other folded names that will do.
 * @property {string} [option] The command-line option that names another column.
 * @property {boolean} [many] Gathers `[folded name, value]` from every such column.
 */

// Objects whose keys mean the same as they would outside them. A location's name and id do not.
const WRAPPERS =
  /^(?:(?:properties|tags|fields|attributes|basic\w*)[./](?=\D)|(?:address|position|center|centre|(?:geo|gps|coord|location)\w*)[./](?!\d|(?:name|id|value)$))+/i;
const SPARQL_BOX = /\.value$/;
const BLANK = /^(?:-+|n\/?a|#n\/a|null|nan|\\N)?$/i;

const isBlank = (value) =>
  value === null || value === undefined || (typeof value === 'string' && BLANK.test(value.trim()));

/** "Latitude (WGS84)" and "location.latitude" are both "latitude". */
const foldColumn = (name) =>
  foldText(
    name
      .replace(WRAPPERS, '')
      .replace(SPARQL_BOX, '')
      .replace(/(?<=\S)\s*[([].*/s, ''),
  ).replaceAll(' ', '');

const quoted = (names) => names.map((name) => `"${name.slice(0, 40)}"`).join(', ');

/** Finds one kind of record's fields among a file's columns. */
export class Columns {
  #fields;
  #needs;
  #chosen;
  #roles = new Map();

  /**
   * @param {{ fields: Record<string, Field>, needs: string[][] }} kind A file needs one field from
   *   each list in `needs`.
   * @param {Record<string, string>} chosen The columns that options name, by field.
   */
  constructor({ fields, needs }, chosen) {
    this.#fields = fields;
    this.#needs = needs;
    this.#chosen = chosen;
  }

  #rank(field, column) {
    const { names = '', like } = this.#fields[field];
    const folded = foldColumn(column);
    if (this.#chosen[field] === column) return -2;
    if (this.#chosen[field]) return foldColumn(this.#chosen[field]) === folded ? -1 : Infinity;
    const usual = names.split(/\s+/);
    if (folded && usual.includes(folded)) return usual.indexOf(folded);
    return like?.test(folded) ? 1000 : Infinity;
  }

  #roleOf(column) {
    if (!this.#roles.has(column)) {
      const [best] = Object.keys(this.#fields)
        .map((field) => ({ field, rank: this.#rank(field, column), folded: foldColumn(column) }))
        .filter(({ rank }) => rank < Infinity)
        .sort((a, b) => a.rank - b.rank);
      this.#roles.set(column, best);
    }
    return this.#roles.get(column);
  }

  #fieldsAmong(columns) {
    return new Set(columns.map((column) => this.#roleOf(column)?.field).filter(Boolean));
  }

  /** How many fields these columns give. */
  countKnown(columns) {
    return this.#fieldsAmong(columns).size;
  }

  /** Refuses a file whose columns lack something needed, and says which options would mend it. */
  requireAmong(columns) {
    const found = this.#fieldsAmong(columns);
    const listing = `Its columns are ${quoted(columns.slice(0, 60))}.`;
    const absent = Object.keys(this.#chosen).filter((field) => !found.has(field));
    if (absent.length > 0) {
      const names = quoted(absent.map((field) => this.#chosen[field]));
      throw new CommandError(`It has no column ${names}. ${listing}`);
    }
    const missing = this.#needs
      .filter((choices) => !choices.some((field) => found.has(field)))
      .map(([field]) => field);
    if (missing.length > 0) {
      const options = missing.map((field) => `--${this.#fields[field].option} COLUMN`).join(' ');
      throw new CommandError(
        `No column is known for: ${missing.join(', ')}. If it has them under other names, add ${options}. ${listing}`,
      );
    }
  }

  /** A row's values by field, each from the likeliest column that is not blank. */
  pick(cells) {
    const values = {};
    const ranks = {};
    for (const [column, value] of cells) {
      const role = this.#roleOf(column);
      if (!role || isBlank(value)) continue;
      const { field, rank, folded } = role;
      if (this.#fields[field].many) {
        (values[field] ??= []).push([folded, value]);
      } else if (rank < (ranks[field] ?? Infinity)) {
        values[field] = value;
        ranks[field] = rank;
      }
    }
    return values;
  }
}
