import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@roomwren/rules/errors';
import { AppState, LogBox, Platform } from 'react-native';
import { unreachable } from './api';
import { SESSION_KEY, supabase } from './supabase';

const { auth } = supabase;

// The SDK logs each dropped request; in development its overlay would cover our own retry.
LogBox.ignoreLogs([/Failed to fetch|fetch failed/]);

const TAKEN = 'That address already has an account. Sign in to it instead.';
const TOO_MANY = 'That was too many tries. Wait a minute, then try again.';
const REFUSALS = {
  invalid_credentials: "That e-mail address and password don't match.",
  otp_expired: 'That code is wrong or has expired. Check it, or ask for a new one.',
  user_already_exists: TAKEN,
  email_exists: TAKEN,
  email_address_invalid: "We can't send mail to that address.",
  weak_password: 'That password is too easy to guess. Choose another.',
  same_password: 'Choose a password that differs from your old one.',
  over_email_send_rate_limit: TOO_MANY,
  over_request_rate_limit: TOO_MANY,
};

const userOf = (session) => (session ? { id: session.user.id, email: session.user.email } : null);

// Resolves to the user where the call signed someone in, and to null where it did not.
async function attempt(call) {
  const { data, error } = await call;
  if (!error) return userOf(data?.session);
  if (!error.status) throw unreachable();
  throw new ApiError(
    error.status,
    error.code,
    REFUSALS[error.code] ?? "That didn't work. Please try again.",
  );
}

export const signInWithPassword = ({ email, password }) =>
  attempt(auth.signInWithPassword({ email, password }));

/** Resolves to null where the address must first be confirmed by a mailed code. */
export const signUp = ({ email, password }) => attempt(auth.signUp({ email, password }));

const CODE_SENDERS = {
  email: (email) => auth.signInWithOtp({ email }),
  signup: (email) => auth.resend({ type: 'signup', email }),
  recovery: (email) => auth.resetPasswordForEmail(email),
};

/** @typedef {{ type: keyof typeof CODE_SENDERS, email: string }} Challenge What a code is for. */

/** @param {Challenge} challenge */
export const sendCode = ({ type, email }) => attempt(CODE_SENDERS[type](email));

/** @param {Challenge} challenge */
export const verifyCode = ({ type, email }, token) =>
  attempt(auth.verifyOtp({ type, email, token }));

export const changePassword = (password) => attempt(auth.updateUser({ password }));

/** The user whose session the SDK holds, or null. Rejects where that cannot be known offline. */
export const sessionUser = () => attempt(auth.getSession());

/** Ends the session on this device, even where the server cannot be told. */
export async function endSession() {
  const { error } = await auth.signOut({ scope: 'local' });
  if (error) await AsyncStorage.removeItem(SESSION_KEY);
}

/**
 * Keeps the session fresh while the app is in front, and calls `onEnded` if it ends.
 * @returns {() => void} A way to stop.
 */
export function watchSession(onEnded) {
  const { data } = auth.onAuthStateChange((event) => {
    if (event === 'SIGNED_OUT') onEnded();
  });
  // In a browser the SDK follows the tab's visibility by itself.
  const foreground =
    Platform.OS === 'web'
      ? null
      : AppState.addEventListener('change', (state) =>
          state === 'active' ? auth.startAutoRefresh() : auth.stopAutoRefresh(),
        );
  return () => {
    data.subscription.unsubscribe();
    foreground?.remove();
  };
}
