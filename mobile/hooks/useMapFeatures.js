import { useQuery } from '@tanstack/react-query';
import { fetchMapFeatures } from '../lib/destinations';

const NONE = { areas: [], places: [] };

/** The areas and landmarks around a point. A map does without them until, or unless, they load. */
export default function useMapFeatures({ lat, lon }, radiusKm) {
  const { data } = useQuery({
    queryKey: ['mapFeatures', lat, lon, radiusKm],
    queryFn: () => fetchMapFeatures({ lat, lon }, radiusKm),
    staleTime: Infinity,
  });
  return data ?? NONE;
}
