import { inOrderOf, ratesIn, rateTable } from '@roomwren/rules/rateTable';
import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

const layoutOf = (table) => [table.length, ...ratesIn(table).map(({ key }) => key)];

/**
 * A hotel's offers by room. They sort themselves as sources answer until `hold` is called; from
 * then on prices change in place and nothing moves, until `sort` or the next round of asking.
 * @param {{ offers: import('@roomwren/rules/offers').Offer[], round: string }} search
 * @param {import('@roomwren/rules/offers').Terms} [firstTerms]
 */
export default function useRateTable({ offers, round }, firstTerms) {
  const [terms, setTerms] = useState(firstTerms ?? {});
  const [held, setHeld] = useState(null);
  const sorted = useMemo(() => rateTable(offers, terms), [offers, terms]);
  const shown = held?.round === round ? inOrderOf(sorted, held.shown) : sorted;

  return {
    sorted,
    shown,
    lowest: sorted[0]?.rates[0] ?? null,
    isUnsorted: !shallow(layoutOf(shown), layoutOf(sorted)),
    hold: () => setHeld({ round, shown }),
    sort: () => setHeld(null),
    terms,
    changeTerms(changed) {
      setHeld(null);
      setTerms(changed);
    },
  };
}
