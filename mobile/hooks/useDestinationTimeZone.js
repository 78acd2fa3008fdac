import { useQuery } from '@tanstack/react-query';
import { fetchTimeZone } from '../lib/destinations';

/**
 * Returns the IANA time zone of a search's destination, fetching it if necessary.
 * @param {import('@roomwren/rules/searchLink').Where} where
 * @param {string} [knownTimeZone] From a search response; when set, no request is sent.
 * @returns {string | undefined} `undefined` while loading, on failure, and for `where.near`.
 */
export default function useDestinationTimeZone(where, knownTimeZone) {
  const destinationId = where?.destinationIds?.[0];
  const { data: fetchedTimeZone } = useQuery({
    queryKey: ['timeZone', destinationId],
    queryFn: () => fetchTimeZone(destinationId),
    enabled: Boolean(destinationId) && !knownTimeZone,
    staleTime: Infinity,
  });
  return knownTimeZone ?? fetchedTimeZone;
}
