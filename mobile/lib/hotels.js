import { dataOf } from './api';
import { supabase } from './supabase';

/** A hotel with its address, photos and insider tips; null if there is no such hotel. */
export const fetchHotel = (hotelId) => dataOf(supabase.rpc('hotel_details', { hotel_id: hotelId }));
