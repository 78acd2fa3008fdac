import { staySchema } from '@roomwren/rules/stay';
import * as v from 'valibot';
import { destinationKey } from '../utils/destinations';
import { rememberSearch } from './recents';
import { createSavedStore } from './savedStore';

/** The Search tab's form. `dates` is null until some are chosen. Only the party is saved. */
export const useSearchFormStore = createSavedStore('searchForm', {
  initial: { destination: null, dates: null, party: { rooms: 1, guests: 2 } },
  schema: { party: v.pick(staySchema, ['rooms', 'guests']) },
});

/** @param {import('../utils/destinations').Destination} destination */
export const setDestination = (destination) => useSearchFormStore.setState({ destination });

export const setDates = ({ checkIn, checkOut }) =>
  useSearchFormStore.setState({ dates: { checkIn, checkOut } });

export const setParty = ({ rooms, guests }) =>
  useSearchFormStore.setState({ party: { rooms, guests } });

export function fillForm({ destination, stay }) {
  setDestination(destination);
  setDates(stay);
  setParty(stay);
}

/** Brings a stay that was changed on the results of `where` back to the form that led there. */
export function carryStayBack(where, stay) {
  const { destination } = useSearchFormStore.getState();
  if (!destination || destinationKey(destination) !== destinationKey({ where })) return;
  fillForm({ destination, stay });
  rememberSearch({ destination, stay });
}
