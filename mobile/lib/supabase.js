import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient } from '@supabase/supabase-js';
import { SETTINGS } from './settings';

/** Where the SDK keeps the session's tokens. */
export const SESSION_KEY = 'roomwren-auth';

export const supabase = createClient(SETTINGS.supabaseUrl, SETTINGS.supabaseKey, {
  auth: { storage: AsyncStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
});
