import { distanceKm } from '@roomwren/rules/geo';
import { useQuery } from '@tanstack/react-query';
import { fetchHotel } from '../lib/hotels';

const fromCard = ({ hotel, destination }) => ({
  ...hotel,
  address: null,
  city: null,
  timeZone: destination.timeZone,
  photoUrls: hotel.photoUrl ? [hotel.photoUrl] : [],
  tips: [],
});

/** The point that the search's distances were measured from. */
function searchedCentre({ hotel, destination: { type, name, areas, centres } }) {
  const distances = centres.map((centre) => distanceKm(centre, hotel));
  const nearest = distances.indexOf(Math.min(...distances));
  const names = { city: `${name} centre`, areas: areas[nearest]?.name, near: 'you' };
  return { ...centres[nearest], name: names[type] ?? name };
}

const cityCentre = (city) => city && { ...city, name: `${city.name} centre` };

/**
 * A hotel for its own page. Until its details come, or offline, what its card knew stands in.
 * `centre` is where its distance is measured from: the search's, or else its city's.
 * @param {string} hotelId
 * @param {ReturnType<typeof import('./useListedHotel').default>} listed
 */
export default function useHotel(hotelId, listed) {
  const query = useQuery({ queryKey: ['hotel', hotelId], queryFn: () => fetchHotel(hotelId) });
  const known = query.data === undefined && listed ? fromCard(listed) : query.data;
  if (!known) return { hotel: null, query };

  const centre = listed ? searchedCentre(listed) : cityCentre(known.city);
  const away = listed?.hotel.distanceKm ?? (centre && distanceKm(centre, known));
  return { hotel: { ...known, centre, distanceKm: away }, query };
}
