import { stayFromParams } from '@roomwren/rules/searchLink';
import { useLocalSearchParams } from 'expo-router';
import HotelPage from '../../components/hotel/HotelPage';
import HotelPending from '../../components/hotel/HotelPending';
import useHotel from '../../hooks/useHotel';
import useHotelOffers from '../../hooks/useHotelOffers';
import useListedHotel from '../../hooks/useListedHotel';

/** `/hotel/<id>` with a stay. Any new value of `refresh` makes it ask the sources again. */
export default function HotelScreen() {
  const { id, refresh, checkIn, checkOut, rooms, guests } = useLocalSearchParams();
  const stay = stayFromParams({ checkIn, checkOut, rooms, guests });
  const listed = useListedHotel(id, stay);
  const { hotel, query } = useHotel(id, listed);
  const search = useHotelOffers({ hotelId: id, stay, refresh, listOffers: listed?.offers });

  if (!hotel) return <HotelPending query={query} />;
  return (
    <HotelPage
      hotel={hotel}
      details={query}
      stay={stay}
      search={search}
      cardTerms={listed?.terms}
    />
  );
}
