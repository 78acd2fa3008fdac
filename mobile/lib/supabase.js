import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient } from '@supabase/supabase-js';
import { SETTINGS } from './settings';

export const supabase = createClient(SETTINGS.supabaseUrl, SETTINGS.supabaseKey, {
  auth: { storage: AsyncStorage, detectSessionInUrl: false },
});
