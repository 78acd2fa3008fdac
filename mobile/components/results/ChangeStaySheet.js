import { stayParams } from '@roomwren/rules/searchLink';
import { useRouter } from 'expo-router';
import useDestinationTimeZone from '../../hooks/useDestinationTimeZone';
import { carryStayBack } from '../../stores/searchForm';
import StaySheet from '../search/StaySheet';

/** Puts new dates and a new party in the screen's link, which searches `where` again. */
export default function ChangeStaySheet({ where, timeZone: knownTimeZone, ...sheet }) {
  const router = useRouter();
  const timeZone = useDestinationTimeZone(where, knownTimeZone);
  function apply({ checkIn, checkOut, rooms, guests }) {
    const stay = { checkIn, checkOut, rooms, guests };
    router.setParams(stayParams(stay));
    carryStayBack(where, stay);
  }
  return <StaySheet {...sheet} timeZone={timeZone} onApply={apply} />;
}
