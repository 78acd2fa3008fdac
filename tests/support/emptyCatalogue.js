import { readdirSync, readFileSync } from 'node:fs';
import { after } from 'node:test';
import pg from 'pg';
import { ROOT } from '../../scripts/lib/settings.js';
import { sql, stack } from './stack.js';

const MIGRATIONS = `${ROOT}supabase/migrations/`;
// Later migrations need Supabase's own schemas, which a second database lacks.
const LAST_MIGRATION = '20270107000600_sources.sql';

/** A database of the calling test file's own, so that its imports disturb no other test. */
export async function emptyCatalogue() {
  const name = `catalogue_test_${process.pid}`;
  await sql(`create database ${name}`);
  const url = new URL(`/${name}`, stack.databaseUrl).href;
  const client = new pg.Client(url);
  await client.connect();
  after(async () => {
    await client.end();
    await sql(`drop database ${name} with (force)`);
  });

  await client.query('create schema extensions');
  for (const file of readdirSync(MIGRATIONS).filter((file) => file <= LAST_MIGRATION)) {
    await client.query(readFileSync(MIGRATIONS + file, 'utf8'));
  }
  return { url, client, sql: async (text, values) => (await client.query(text, values)).rows };
}
