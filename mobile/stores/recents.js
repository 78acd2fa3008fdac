import { staySchema } from '@roomwren/rules/stay';
import * as v from 'valibot';
import { destinationKey } from '../utils/destinations';
import { createSavedStore } from './savedStore';

const MOST_KEPT = 6;

const destinationSchema = v.object({
  where: v.union([
    v.object({ destinationIds: v.array(v.string()) }),
    v.object({ near: v.object({ lat: v.number(), lon: v.number() }) }),
  ]),
  kind: v.string(),
  label: v.string(),
  timeZone: v.string(),
  pickerCityId: v.nullable(v.string()),
});

/** The last search of each recent destination, newest first. */
const useRecentsStore = createSavedStore('recents', {
  initial: { searches: [] },
  schema: { searches: v.array(v.object({ destination: destinationSchema, stay: staySchema })) },
});

export const useRecentSearches = () => useRecentsStore((state) => state.searches);

export function rememberSearch(search) {
  const isElsewhere = ({ destination }) =>
    destinationKey(destination) !== destinationKey(search.destination);
  useRecentsStore.setState(({ searches }) => ({
    searches: [search, ...searches.filter(isElsewhere)].slice(0, MOST_KEPT),
  }));
}

export const forgetSearches = () => useRecentsStore.setState({ searches: [] });
