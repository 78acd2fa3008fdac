import * as v from 'valibot';
import { fetchReference } from '../lib/reference';
import { createSavedStore } from './savedStore';

const chainSchema = v.object({ code: v.string(), name: v.string(), brands: v.array(v.string()) });

/** Loyalty programmes and exchange rates, kept on the device so that they also serve offline. */
export const useReferenceStore = createSavedStore('reference', {
  initial: { programmes: [], exchangeRates: {}, error: null },
  schema: {
    programmes: v.array(
      v.object({ id: v.string(), name: v.string(), chains: v.array(chainSchema) }),
    ),
    exchangeRates: v.record(v.string(), v.object({ perEuro: v.number(), asOf: v.string() })),
  },
});

/** Brings both up to date. A failure keeps the saved copy and is left in `error`. */
export async function refreshReference() {
  useReferenceStore.setState({ error: null });
  useReferenceStore.setState(await fetchReference().catch((error) => ({ error })));
}
