import { foldText } from '@roomwren/rules/text';

// Brands that are also ordinary words, surnames or places. In a hotel's name they count only in
// the chains' own pattern, the brand and then the city: "Conrad Tokyo", not "Regent Street Inn".
const EVERYDAY_BRANDS = new Set(
  `adagio, aiden, cambria, canopy, clarion, conrad, courtyard, edition, element, garner, hampton,
  jumeirah, la quinta, miraval, motto, occidental, park inn, park plaza, raffles, regent, renaissance,
  spark, tempo, tivoli, tribe, tru, wingate, comfort hotel, kerry hotel, traders hotel, ji hotel,
  even hotel, pullman, shangri la`.split(/,\s+/),
);

// Wordings that leave no doubt about a brand.
const SURE_WORDINGS = {
  'adagio access': 'adagio',
  'aparthotel adagio': 'adagio',
  'clarion inn': 'clarion',
  'courtyard by marriott': 'courtyard',
  'hampton by hilton': 'hampton',
  'hampton inn': 'hampton',
  'la quinta inn': 'la quinta',
  'quality hotel': 'quality inn',
  'ritz carlton': 'the ritz carlton',
};

// A neighbour or a former name; a pub or a street; an island; New Hampshire or an Indian highway.
const NOT_ITS_OWN =
  / (?:near|opposite|ex|former|formerly|fruher) .*| \S+ (?:arms|street|road) | hilton head | nh (?=\d|$)/g;

/**
 * @param {{ code: string, name: string, brands: string[] }[]} chains
 * @returns {(hotel: { name: string, brand?: string }, cityName?: string) =>
 *   { code: string, brand: string | null } | undefined} Finds a hotel's chain and folded brand.
 */
export function chainFinder(chains) {
  const known = new Map();
  for (const { code, brands } of chains) {
    for (const brand of brands.map(foldText)) known.set(brand, { code, brand });
  }
  for (const [wording, brand] of Object.entries(SURE_WORDINGS))
    known.set(wording, known.get(brand));
  const companies = new Map(chains.map(({ code, name }) => [foldText(name), code]));
  for (const { code } of chains) companies.set(foldText(code), code);

  const longestFirst = [...known.keys()].sort((a, b) => b.length - a.length);
  const anyBrand = new RegExp(`(?<= )(?:${longestFirst.join('|')})(?= )`, 'g');
  const brandsIn = (folded) => ` ${folded} `.replace(NOT_ITS_OWN, ' ').match(anyBrand) ?? [];

  function fromName(name, cityName = '') {
    const isSure = (brand) =>
      !EVERYDAY_BRANDS.has(brand) ||
      `${name.replace(/^hotel /, '')} `.startsWith(`${brand} ${foldText(cityName).split(' ')[0]} `);
    return known.get(brandsIn(name).find(isSure));
  }

  function fromBrand(stated) {
    if (companies.has(stated)) return { code: companies.get(stated), brand: null };
    const bare = stated.replace(/ (?:hotels?|hoteles|resorts)\b.*/, '');
    return known.get(
      brandsIn(stated).find((brand) => !EVERYDAY_BRANDS.has(brand) || brand === bare),
    );
  }

  return ({ name, brand }, cityName) => {
    const named = fromName(foldText(name), cityName);
    const stated = brand ? fromBrand(foldText(brand)) : undefined;
    // The file's word settles the chain, but the name is more exact about the brand.
    return stated && stated.code !== named?.code ? stated : named;
  };
}
