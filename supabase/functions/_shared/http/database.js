import { env } from 'node:process';
import { createClient } from '@supabase/supabase-js';
import { ApiError } from '../rules/errors.js';

/** The functions' own client. It passes row-level security, so each query names its owner. */
export const supabase = createClient(env.SUPABASE_URL, env.SUPABASE_SERVICE_ROLE_KEY, {
  auth: { persistSession: false, autoRefreshToken: false },
});

/** Calls a SQL function, and turns what it raised through `private.refuse` into an ApiError. */
export async function rpc(name, args) {
  const { data, error } = await supabase.rpc(name, args);
  if (!error) return data;
  throw ApiError.fromSql(error) ?? new Error(`${name} failed: ${error.code} ${error.message}`);
}
