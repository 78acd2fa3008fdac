import { dataOf } from './api';
import { supabase } from './supabase';

/** The account's profile, or null before its first save. */
export const fetchProfile = () => dataOf(supabase.rpc('my_profile'));

/** Saves a profile to the account, unless that has a newer one, and returns the one kept. */
export const saveProfile = (profile) => dataOf(supabase.rpc('save_profile', { profile }));

export const deleteMyAccount = () => dataOf(supabase.rpc('delete_my_account'));
