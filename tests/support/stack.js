import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createClient } from '@supabase/supabase-js';
import pg from 'pg';
import { TEST_INSTANCE } from '../../dev/runner/instances.js';

/** The addresses and keys of the instance that `npm test` or `npm run stack` started. */
export const stack = JSON.parse(readFileSync(join(TEST_INSTANCE.dir, 'stack.json'), 'utf8'));

const pool = new pg.Pool({ connectionString: stack.databaseUrl, allowExitOnIdle: true });

/** Runs SQL as the database's owner and returns the rows. */
export const sql = async (text, values) => (await pool.query(text, values)).rows;

// Node 20 has no WebSocket, and the SDK wants one even though Realtime is never used.
class UnusedSocket {}

/** A client like that of a fresh install: a guest with an allowance of its own. */
export const newClient = (key = stack.publishableKey, headers = {}, url = stack.apiUrl) =>
  createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { headers: { 'x-install-id': randomUUID(), ...headers } },
    realtime: { transport: UnusedSocket },
  });

/** Calls an Edge Function through the SDK and returns `{ status, body }`, refused or not. */
export async function call(client, name, options) {
  const { data, error, response } = await client.functions.invoke(name, options);
  if (!response) throw error;
  return { status: response.status, body: error ? await response.json() : data };
}
