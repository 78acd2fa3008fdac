import pg from 'pg';
import { CommandError } from './command.js';
import { localStatus, readSettings } from './settings.js';

const ADVICE = 'Set SUPABASE_DB_URL in .env, or run `npm start` for a local database.';

function databaseUrl() {
  const { SUPABASE_DB_URL, SUPABASE_URL } = readSettings();
  // With the app pointed at a project, falling back to the local one would write to the wrong place.
  const url = SUPABASE_DB_URL || (SUPABASE_URL ? null : localStatus()?.DB_URL);
  if (!url) throw new CommandError(`No database is set. ${ADVICE}`);
  return url;
}

/**
 * Lends `work` a connection to the project's database, and closes it afterwards.
 * @template T
 * @param {(client: pg.Client) => Promise<T>} work
 * @param {string} [url]
 * @returns {Promise<T>}
 */
export async function withDatabase(work, url = databaseUrl()) {
  const client = new pg.Client(url);
  await client.connect().catch((error) => {
    throw new CommandError(`Cannot reach the database (${error.message || error.code}). ${ADVICE}`);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
