import { dataOf } from './api';
import { supabase } from './supabase';

/**
 * @typedef {object} Programme
 * @property {string} id
 * @property {string} name
 * @property {{ code: string, name: string, brands: string[] }[]} chains
 */

/** @returns {Promise<{ programmes: Programme[], exchangeRates: object }>} */
export async function fetchReference() {
  const [programmes, chains, exchangeRates] = await Promise.all([
    dataOf(supabase.from('loyalty_programs').select('id, name, chain_codes').order('name')),
    dataOf(supabase.from('chains').select('code, name, brands')),
    dataOf(supabase.rpc('current_exchange_rates')),
  ]);
  return {
    programmes: programmes.map(({ id, name, chain_codes: codes }) => ({
      id,
      name,
      chains: chains.filter((chain) => codes.includes(chain.code)),
    })),
    exchangeRates,
  };
}
