import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCheckoutStore } from '../stores/checkout';
import { useTripStore } from '../stores/trips';
import { syncTrips } from '../stores/tripSync';

const ASK_EVERY_MS = 5000;

/**
 * Refreshes trips when a screen comes into view, and goes on asking while an outcome is awaited.
 * @returns {{ refresh: () => void, refreshing: boolean }}
 */
export default function useTripSync() {
  const unsettled = useTripStore(({ bookings }) => bookings.some(({ settled }) => !settled));
  const waiting = useCheckoutStore(({ phase }) => phase === 'waiting');
  const { refetch, isFetching } = useQuery({
    queryKey: ['trips'],
    queryFn: syncTrips,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: (unsettled || waiting) && ASK_EVERY_MS,
  });
  return { refresh: () => refetch(), refreshing: isFetching };
}
