import { ApiError } from '@roomwren/rules/errors';
import { randomUUID } from 'expo-crypto';
import { deviceStorage } from './storage';
import { DEFAULT_TIMEOUT_MS, supabase } from './supabase';

/** The failure of a call that got no answer. Its outcome on the server is unknown. */
export const unreachable = () =>
  new ApiError(0, 'unreachable', "We can't reach Roomwren. Check your connection and try again.");

const unexplained = (status) =>
  new ApiError(status, 'internal', 'Something went wrong on our side. Please try again.');

// Random, and used only to give each guest an allowance of their own.
function installId() {
  if (!deviceStorage.getItem('install')) deviceStorage.setItem('install', randomUUID());
  return deviceStorage.getItem('install');
}

/**
 * Calls an Edge Function and returns its reply.
 * @param {string} path The function's name, with any path and query after it.
 * @param {{ body?: object, method?: string, signal?: AbortSignal, timeout?: number }} [options]
 * @throws {ApiError}
 */
export async function callFunction(path, options) {
  const { data, error, response } = await supabase.functions.invoke(path, {
    timeout: DEFAULT_TIMEOUT_MS,
    headers: { 'x-install-id': installId() },
    ...options,
  });
  if (!error) return data;
  if (!response) throw unreachable();
  const refusal = await response.json().then(
    (body) => body?.error,
    () => null,
  );
  if (!refusal?.code) throw unexplained(response.status);
  throw new ApiError(response.status, refusal.code, refusal.message);
}

/**
 * Awaits a table query or a SQL function's call from the SDK, and returns its data.
 * @throws {ApiError}
 */
export async function dataOf(query) {
  const { data, error, status } = await query;
  if (!error) return data;
  throw status ? (ApiError.fromSql(error) ?? unexplained(status)) : unreachable();
}
