import { stayParams } from '@roomwren/rules/searchLink';
import { useRouter } from 'expo-router';
import StaySheet from '../search/StaySheet';

/** Puts new dates and a new party in the screen's link, which searches again. */
export default function ChangeStaySheet(sheet) {
  const router = useRouter();
  return <StaySheet {...sheet} onApply={(stay) => router.setParams(stayParams(stay))} />;
}
