import { NO_FILTERS } from '@roomwren/rules/filters';
import { create } from 'zustand';

/** How the traveller has sorted and filtered the present search. */
export const useFilterStore = create(() => ({ sort: 'best', filters: NO_FILTERS }));

/** @param {import('@roomwren/rules/rank').Sort} sort */
export const chooseSort = (sort) => useFilterStore.setState({ sort });

/** @param {Partial<import('@roomwren/rules/filters').Filters>} changes */
export const changeFilters = (changes) =>
  useFilterStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));

/** Goes back to Best match with no filters. */
export const resetChoices = () => useFilterStore.setState(useFilterStore.getInitialState());
