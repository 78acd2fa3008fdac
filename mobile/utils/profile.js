import { toMajor } from '@roomwren/rules/money';
import { foldText } from '@roomwren/rules/text';
import { AMENITY_LOOKS } from '../constants/amenities';
import { formatPrice } from './money';

/** "€100–€200", "Up to €100" or "From €400"; null with neither edge. */
export function formatBudget({ budgetMin, budgetMax }, currency) {
  const [least, most] = [budgetMin, budgetMax].map((edge) => edge && formatPrice(edge, currency));
  if (least && most) return `${least}–${most}`;
  if (most) return `Up to ${most}`;
  return least ? `From ${least}` : null;
}

/** A budget as the text of its two boxes. Two decimals at most, since three read as thousands. */
export function budgetAsTyped({ budgetMin, budgetMax }, currency) {
  const typed = (edge) => (edge ? String(Number(toMajor(edge, currency).toFixed(2))) : '');
  return { budgetMin: typed(budgetMin), budgetMax: typed(budgetMax) };
}

/** "Wi-Fi, gym, breakfast" */
export const listAmenities = (amenities) =>
  amenities.map((name) => AMENITY_LOOKS[name].word).join(', ');

/** The list without `item` if it is there, and with it if not. */
export const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/**
 * The programmes whose name, chain or brand has a word that begins with `query`. Those with the
 * most brands come first, and each lists the brands that were asked for before the others.
 * @param {import('../lib/reference').Programme[]} programmes
 * @param {string} query
 * @returns {{ id: string, name: string, brands: string[] }[]}
 */
export function findProgrammes(programmes, query) {
  const fits = (name) => ` ${foldText(name)}`.includes(` ${foldText(query)}`);
  return programmes
    .filter(({ name, chains }) =>
      [name, ...chains.flatMap((chain) => [chain.name, ...chain.brands])].some(fits),
    )
    .map(({ id, name, chains }) => ({
      id,
      name,
      brands: chains.flatMap((chain) => chain.brands).sort((a, b) => fits(b) - fits(a)),
    }))
    .sort((a, b) => b.brands.length - a.brands.length);
}
