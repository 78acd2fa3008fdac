import { stayFromParams, whereFromParams } from '@roomwren/rules/searchLink';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import IncompleteLink from '../components/results/IncompleteLink';
import Results from '../components/results/Results';
import { useProfile } from '../stores/profile';

export default function ResultsRoute() {
  const { to, near, checkIn, checkOut, rooms, guests } = useLocalSearchParams();
  const { currency } = useProfile();
  // A new request object starts a new search, so it changes only when its contents do.
  const where = useMemo(() => whereFromParams({ to, near }), [to, near]);
  const request = useMemo(() => {
    const stay = stayFromParams({ checkIn, checkOut, rooms, guests });
    return where && stay && { ...where, ...stay, currency };
  }, [where, checkIn, checkOut, rooms, guests, currency]);

  return request ? <Results request={request} /> : <IncompleteLink where={where} />;
}
