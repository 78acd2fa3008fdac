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

/** The areas and landmarks to draw around a point, most notable first. */
export const fetchMapFeatures = ({ lat, lon }, radiusKm) =>
  dataOf(supabase.rpc('map_features', { lat, lon, radius_km: radiusKm }));

/** The main cities that have popular areas, each with the names of a few. */
export const fetchBigCities = () => dataOf(supabase.rpc('cities_with_areas'));
