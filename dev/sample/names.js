import { cultureOf } from './cultures.js';
import { fill, items, readData } from './data.js';

const BRANDS = Object.entries(readData('brands')).flatMap(([chainCode, tiers]) =>
  Object.entries(tiers).flatMap(([tier, names]) => {
    const [stars, ...markets] = tier.split(' ');
    return items(names).map((name) => ({ name, chainCode, stars: Number(stars), markets }));
  }),
);

const CHAIN_SHARE = { US: 0.6, CA: 0.5, AE: 0.5, CN: 0.35, GB: 0.33, FR: 0.3, IT: 0.14, GR: 0.08 };
const USUAL_CHAIN_SHARE = 0.25;
const PLAIN_TRIES = 4;
const ALL_TRIES = 12;

/**
 * Names and addresses for one city's hotels. A name is used once, while new ones can be found.
 * @param {import('./cities.js').CityPlan} city
 * @param {import('../random.js').Random} random
 * @returns {(site: import('./sites.js').Site, stars: number) =>
 *   { name: string, chainCode?: string, address: string }}
 */
export function createNamer(city, random) {
  const culture = cultureOf(city);
  const taken = new Set();
  const trades = ({ markets }) =>
    markets.length === 0 || markets.includes(city.country) || markets.includes(city.continent);
  const chainShare =
    (CHAIN_SHARE[city.country] ?? USUAL_CHAIN_SHARE) * (city.population < 30_000 ? 0.4 : 1);

  function chainName(site, stars, street) {
    const brand = random.pick(BRANDS.filter((each) => each.stars === stars && trades(each)));
    if (!brand) return null;
    const flagship = `${brand.name} ${city.name}`;
    const branches = [site.locality ?? culture.sides[site.side], street].map(
      (where) => `${flagship} ${where}`,
    );
    // A luxury brand has one house in a city, and in a town no brand needs to say which.
    const names = stars === 5 || city.hotelCount < 15 ? [flagship] : branches;
    const name = names.find((each) => !taken.has(each));
    return name && { name, chainCode: brand.chainCode };
  }

  function ownName(site, stars, street) {
    const patterns = [...culture.names, ...(stars >= 4 ? culture.grand : culture.modest)];
    for (let tried = 1; ; tried++) {
      const words = { word: random.pick(culture.words), motif: random.pick(culture.motifs) };
      const plain = fill(random.pick(patterns), { ...words, town: city.name }, random);
      const name = tried <= PLAIN_TRIES ? plain : `${plain} ${site.locality ?? street}`;
      if (!taken.has(name) || tried === ALL_TRIES) return { name };
    }
  }

  return (site, stars) => {
    const street = random.pick(culture.streets);
    const named =
      (random.chance(chainShare) && chainName(site, stars, street)) || ownName(site, stars, street);
    taken.add(named.name);
    return { ...named, address: fill(random.pick(culture.addresses), { street }, random) };
  };
}
