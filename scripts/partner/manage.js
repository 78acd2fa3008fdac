import { keyName } from '../../supabase/functions/_shared/sources/keys.js';
import { CommandError } from '../lib/command.js';
import { sourceRow } from './source.js';
import { findSource, listSources, requireSource, saveSource } from './store.js';
import { printTable } from './table.js';

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

async function chainCodes(client, text) {
  const asked = text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
  if (asked.length === 0 || asked.includes('all')) return null;
  const known = (await client.query('select code from chains order by 1')).rows.map(
    ({ code }) => code,
  );
  const unknown = asked.find((code) => !known.includes(code));
  if (unknown)
    throw new CommandError(`No chain is called "${unknown}". Choose from ${known.join(', ')}.`);
  return asked;
}

/** Adds a source, or changes only the given settings of one that exists. */
export async function add(client, id, { chains, disabled, ...options }) {
  const existing = await findSource(client, id);
  const source = sourceRow({
    ...existing,
    ...Object.fromEntries(Object.entries(options).map(([name, value]) => [snakeCase(name), value])),
    ...(chains && { chain_codes: await chainCodes(client, chains) }),
    ...(disabled && { enabled: false }),
    id,
  });
  await saveSource(client, source);
  console.log(
    `${existing ? 'Changed' : 'Added'} ${source.name}. Its key goes in the function secret ${keyName(id)}.`,
  );
  if (source.own_hotel_ids)
    console.log('It is asked only about hotels whose ids you have imported.');
  if (!source.enabled) console.log(`It is disabled until \`partner enable ${id}\`.`);
}

export async function setEnabled(client, id, enabled) {
  const source = await requireSource(client, id);
  await saveSource(client, { ...source, enabled });
  console.log(`New searches ${enabled ? 'now' : 'no longer'} ask ${source.name}.`);
}

export async function list(client, { json }) {
  const sources = await listSources(client);
  if (json) return console.log(JSON.stringify({ sources }, null, 2));
  if (sources.length === 0)
    return console.log('There are no sources yet. See `partner add --help`.');
  printTable(sources, {
    Id: (source) => source.id,
    Name: (source) => source.name,
    State: (source) => (source.enabled ? 'enabled' : 'disabled'),
    Protocol: (source) => source.protocol,
    Books: (source) => (source.books ? 'in-app' : 'hand-off'),
    Hotels: ({ mappedHotels, chainCodes }) => mappedHotels ?? (chainCodes ? 'by chain' : 'all'),
    'Asked in 24 h': (source) => source.calls,
    Failed: ({ calls, failureRate }) => (calls ? `${(100 * failureRate).toFixed(1)}%` : null),
    'p50 ms': (source) => source.p50Ms,
    'p95 ms': (source) => source.p95Ms,
    'Usual failure': (source) => source.commonestFailure,
  });
}
