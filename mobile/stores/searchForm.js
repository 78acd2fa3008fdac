import { staySchema } from '@roomwren/rules/stay';
import * as v from 'valibot';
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
