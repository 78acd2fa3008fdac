import { once } from 'node:events';
import pg from 'pg';
import { CommandError } from './command.js';
import { localStatus, readSettings } from './settings.js';

const ADVICE = 'Set SUPABASE_DB_URL in .env, or run `npm start` for a local database.';

// Postgres's codes for a missing table and a missing schema.
const NOT_MIGRATED = ['42P01', '3F000'];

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
  const lost = once(client, 'error').then(([error]) => {
    throw new CommandError(
      `The database connection was lost (${error.message}). Run the command again.`,
    );
  });
  try {
    return await Promise.race([work(client), lost]);
  } catch (error) {
    throw NOT_MIGRATED.includes(error.code)
      ? new CommandError('The database has no Roomwren tables yet. Apply the migrations first.')
      : error;
  } finally {
    await client.end();
  }
}
