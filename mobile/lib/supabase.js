import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient } from '@supabase/supabase-js';
import { Platform } from 'react-native';
import { SETTINGS } from './settings';

/** Where the SDK keeps the session's tokens. */
export const SESSION_KEY = 'roomwren-auth';

/** How long a call may take, unless it sets a limit of its own. */
export const DEFAULT_TIMEOUT_MS = 20_000;

// A phone's fetch never gives up by itself, and every call waits behind a token's refresh.
const fetchInTime = (url, init) =>
  fetch(url, { ...init, signal: init?.signal ?? AbortSignal.timeout(DEFAULT_TIMEOUT_MS) });

export const supabase = createClient(SETTINGS.supabaseUrl, SETTINGS.supabaseKey, {
  auth: { storage: AsyncStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
  global: Platform.OS === 'web' ? {} : { fetch: fetchInTime },
});
