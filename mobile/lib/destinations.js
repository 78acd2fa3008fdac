import { callFunction, dataOf } from './api';
import { supabase } from './supabase';

/** The cities, areas, places and hotels that `text` may mean, best first. */
export async function fetchSuggestions(text, signal) {
  const { results } = await callFunction('geocode', { body: { q: text }, signal });
  return results;
}

/** A city with its hotel count and its popular areas; null if there is no such city. */
export async function fetchCityAreas(cityId) {
  const [city, areas] = await Promise.all([
    dataOf(
      supabase
        .from('destinations')
        .select('id, name, lat, lon, timeZone:time_zone')
        .match({ id: cityId, type: 'city' })
        .maybeSingle(),
    ),
    dataOf(supabase.rpc('city_areas', { city_id: cityId })),
  ]);
  return city && { ...areas, ...city };
}

/**
 * Fetches the IANA time zone of a destination.
 * @param {string} destinationId A `geocode` result's id; `hotel-N` refers to the hotel with id N.
 */
export async function fetchTimeZone(destinationId) {
  const hotelId = /^hotel-(\d+)$/.exec(destinationId)?.[1];
  const row = await dataOf(
    supabase
      .from(hotelId ? 'hotels' : 'destinations')
      .select('time_zone')
      .eq('id', hotelId ?? destinationId)
      .single(),
  );
  return row.time_zone;
}

/** The areas and landmarks to draw around a point, most notable first. */
export const fetchMapFeatures = ({ lat, lon }, radiusKm) =>
  dataOf(supabase.rpc('map_features', { lat, lon, radius_km: radiusKm }));

/** The main cities that have popular areas, each with the names of a few. */
export const fetchBigCities = () => dataOf(supabase.rpc('cities_with_areas'));
