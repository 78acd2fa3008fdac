import { currencyName, isCurrency } from '@roomwren/rules/money';
import { foldText } from '@roomwren/rules/text';
import countryToCurrency from 'country-to-currency';
import { DEVICE } from '../constants/device';

// ISO 4217 also lists metals and units of account, in which nobody pays for a room.
const IN_USE = Object.values(countryToCurrency).filter(isCurrency).sort();

/**
 * Currency codes to choose from, the likeliest first. With no query, only those that have an
 * exchange rate; with one, any whose code or name holds it.
 */
export function findCurrencies(query, { current, rates }) {
  const wanted = foldText(query);
  const likely = [
    current,
    DEVICE.currency,
    'EUR',
    'USD',
    ...Object.keys(rates).filter(isCurrency).sort(),
  ];
  return [...new Set(wanted ? [...likely, ...IN_USE] : likely)].filter((code) =>
    foldText(`${code} ${currencyName(code)}`).includes(wanted),
  );
}
