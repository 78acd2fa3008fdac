import { NO_FILTERS, termsOf } from '@roomwren/rules/filters';
import { create } from 'zustand';
import { useShallow } from 'zustand/shallow';

/** How the traveller has sorted and filtered the present search. */
export const useFilterStore = create(() => ({ sort: 'best', filters: NO_FILTERS }));

/** The terms on which cards choose their offers. Other filters leave its identity alone. */
export const useTerms = () => useFilterStore(useShallow((state) => termsOf(state.filters)));

/** @param {import('@roomwren/rules/rank').Sort} sort */
export const chooseSort = (sort) => useFilterStore.setState({ sort });

/** @param {Partial<import('@roomwren/rules/filters').Filters>} changes */
export const changeFilters = (changes) =>
  useFilterStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));

/** Goes back to Best match with no filters. */
export const resetChoices = () => useFilterStore.setState(useFilterStore.getInitialState());
