import { passing, termsOf } from '@roomwren/rules/filters';
import { rankRows } from '@roomwren/rules/rank';
import { rowMaker } from '@roomwren/rules/results';
import { useMemo } from 'react';
import { useFilterStore, useTerms } from '../stores/filters';
import { useProfile } from '../stores/profile';
import { useReferenceStore } from '../stores/reference';

const NO_LISTINGS = new Map();

/** @typedef {import('@roomwren/rules/results').Row} Row */

/**
 * A search's results as the traveller has asked to see them.
 * @typedef {object} Rows
 * @property {Row[]} ranked Every hotel with an offer on the chosen terms, in order.
 * @property {Row[]} tunable Those that pass the filters which owe nothing to the profile.
 * @property {Row[]} shown Those that pass all the filters.
 * @property {(row: Row) => boolean} passes
 * @property {(hotelId: string) => Row | undefined} rowOf Any hotel's, shown or not.
 * @property {(filters: object) => number} countUnder How many hotels other filters would show.
 * @property {number} withRooms How many hotels have an offer on any terms.
 * @property {string} choices Changes when the traveller sorts, filters or tunes.
 */

/** @returns {Rows} */
export default function useRows(stay, listings = NO_LISTINGS) {
  const { sort, filters } = useFilterStore();
  const terms = useTerms();
  const profile = useProfile();
  const programmes = useReferenceStore((state) => state.programmes);
  const { purpose, budgetMin, budgetMax, amenities, loyaltyProgramIds } = profile;

  const toRow = useMemo(
    () => rowMaker({ stay, terms, profile, programmes }),
    [stay, terms, profile, programmes],
  );
  const all = useMemo(() => Array.from(listings.values(), toRow), [listings, toRow]);
  const ranked = useMemo(() => rankRows(all, sort, purpose), [all, sort, purpose]);
  const passes = useMemo(() => passing(filters), [filters]);
  const tunable = useMemo(
    () => ranked.filter(passing({ ...filters, matches: false, programmes: false })),
    [ranked, filters],
  );
  const shown = useMemo(() => tunable.filter(passes), [tunable, passes]);

  function countUnder(others) {
    const toOtherRow = rowMaker({ stay, terms: termsOf(others), profile, programmes });
    return Array.from(listings.values(), toOtherRow).filter(passing(others)).length;
  }

  const answers = [purpose, budgetMin, budgetMax, amenities, loyaltyProgramIds];
  return {
    ranked,
    tunable,
    shown,
    passes,
    rowOf: (hotelId) => (listings.has(hotelId) ? toRow(listings.get(hotelId)) : undefined),
    countUnder,
    withRooms: all.filter((row) => row.hasRooms).length,
    choices: JSON.stringify([sort, filters, answers]),
  };
}
