import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import * as v from 'valibot';
import { ApiError } from '../rules/errors.js';
import { supabase } from './database.js';

/**
 * @typedef {object} Caller
 * @property {string} id Whose allowance a call spends: the user's, else the install's.
 * @property {string | null} address The network address, where the platform gives it.
 * @property {string | null} authUid The signed-in user, as Auth has just confirmed.
 */

const installIdSchema = v.pipe(v.string(), v.uuid());

async function confirmedUid(headers) {
  const token = headers.get('authorization')?.replace(/^Bearer /i, '');
  // For a guest the SDK sends the project's key in place of a token.
  if (!token || token === headers.get('apikey')) return null;
  const { data, error } = await supabase.auth.getUser(token);
  if (isAuthRetryableFetchError(error)) {
    throw new ApiError(503, 'auth_unavailable', 'We could not check your sign-in. Try again.');
  }
  return data.user?.id ?? null;
}

/** @returns {Promise<Caller>} Who is calling, guest or not. */
export async function identifyCaller({ headers }) {
  const authUid = await confirmedUid(headers);
  // Hosted Supabase's edge sets this header. A caller can write what it likes in x-forwarded-for.
  const address = headers.get('cf-connecting-ip');
  const installId = headers.get('x-install-id');
  const guestId = v.is(installIdSchema, installId) ? `install:${installId}` : `unnamed:${address}`;
  return { id: authUid ? `user:${authUid}` : guestId, address, authUid };
}

/** @returns {Promise<Caller>} The caller, who must be signed in. */
export async function requireUser(request) {
  const caller = await identifyCaller(request);
  if (!caller.authUid) throw new ApiError(401, 'sign_in_required', 'Sign in to continue.');
  return caller;
}
