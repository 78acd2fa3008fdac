import { inOrderOf, ratesIn, rateTable } from '@roomwren/rules/rateTable';
import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

const layoutOf = (table) => [table.length, ...ratesIn(table).map(({ key }) => key)];

/**
 * A hotel's offers by room. They sort themselves as sources answer until `hold` is called; from
 * then on prices change in place and only `sort` moves anything, until the sources are asked anew.
 * @param {{ offers: import('@roomwren/rules/offers').Offer[], round: string }} search
 * @param {import('@roomwren/rules/offers').Terms} [firstTerms]
 */
export default function useRateTable({ offers, round }, firstTerms) {
  const [terms, setTerms] = useState(firstTerms ?? {});
  const [held, setHeld] = useState(null);
  const sorted = useMemo(() => rateTable(offers, terms), [offers, terms]);
  const isHeld = held?.round === round;
  const shown = isHeld ? inOrderOf(sorted, held.shown) : sorted;

  return {
    sorted,
    shown,
    first: sorted[0]?.rates[0] ?? null,
    isUnsorted: !shallow(layoutOf(shown), layoutOf(sorted)),
    hold: () => setHeld({ round, shown }),
    sort: () => setHeld(isHeld ? { round, shown: sorted } : null),
    terms,
    changeTerms(changed) {
      setHeld(null);
      setTerms(changed);
    },
  };
}
