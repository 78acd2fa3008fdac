import { pictureName, VARIANTS } from '../pictures/names.js';
import { seededRandom } from '../random.js';
import { cultureOf } from './cultures.js';
import { createNamer } from './names.js';
import { findSite } from './sites.js';
import { writeTips } from './tips.js';

// Each list of five runs from one star to five.
const STAR_WEIGHTS = {
  prime: [2, 11, 39, 37, 11],
  city: [5, 22, 46, 24, 3],
  town: [7, 30, 47, 15, 1],
};
const AMENITY_ODDS = {
  wifi: [0.75, 0.9, 0.97, 1, 1],
  parking: [0.35, 0.5, 0.6, 0.75, 0.95],
  pool: [0, 0.02, 0.07, 0.25, 0.7],
  gym: [0, 0.04, 0.25, 0.7, 0.98],
  breakfast: [0.3, 0.6, 0.82, 0.94, 1],
  pets: [0.2, 0.25, 0.3, 0.38, 0.5],
  air_conditioning: [0.2, 0.4, 0.7, 0.94, 1],
  restaurant: [0.03, 0.12, 0.35, 0.8, 1],
  bar: [0.05, 0.15, 0.45, 0.88, 1],
  spa: [0, 0, 0.03, 0.22, 0.8],
  step_free: [0.1, 0.3, 0.55, 0.82, 0.96],
  shuttle: [0, 0.03, 0.07, 0.15, 0.4],
};
const TROPICS = 26;
const SUBTROPICS = 38;

function chooseStars(city, site, random) {
  const urban = site.central && city.hotelCount >= 100 ? 'prime' : 'city';
  return 1 + random.weighted(STAR_WEIGHTS[city.hotelCount < 15 ? 'town' : urban]);
}

function chooseAmenities(site, stars, random) {
  const warm = Math.abs(site.lat) < SUBTROPICS;
  const boosts = {
    parking: site.central ? 0.6 : 1.4,
    pool: Math.abs(site.lat) < TROPICS ? 3.5 : 1,
    air_conditioning: warm ? 2.2 : 1,
    shuttle: site.atAirport ? 15 : 1,
  };
  return Object.keys(AMENITY_ODDS).filter((amenity) =>
    random.chance(AMENITY_ODDS[amenity][stars - 1] * (boosts[amenity] ?? 1)),
  );
}

function chooseBuilding(city, isChain, random) {
  if (city.building) return city.building;
  const towerOdds = (city.continent === 'Europe' ? 0.08 : 0.4) + (isChain ? 0.3 : 0);
  if (city.population > 200_000 && random.chance(towerOdds)) return 'tower';
  const tropical = Math.abs(city.lat) < TROPICS;
  return random.pick(tropical ? ['pavilion', 'villa'] : cultureOf(city).buildings);
}

/** One building and one colour scheme throughout, and only what the hotel has. */
function choosePictures({ building, stars, amenities }, random) {
  const variant = random.integer(0, VARIANTS - 1);
  const scenes = random.shuffle(
    ['front', 'room', amenities.includes('pool') && 'pool'].filter(Boolean),
  );
  const extras = random.shuffle(
    [
      stars >= 2 && 'lobby',
      amenities.includes('bar') && 'terrace',
      amenities.includes('breakfast') && 'breakfast',
    ].filter(Boolean),
  );
  const ordered = random.chance(0.3) ? extras.toSpliced(1, 0, ...scenes) : [...scenes, ...extras];
  return ordered.map((scene) => pictureName({ scene, building, variant }));
}

/**
 * A city's hotels, as `loadHotels` takes them, each with its `tips`. They depend on nothing but
 * the city's plan, so they are the same in every load.
 * @param {import('./cities.js').CityPlan} city
 * @param {string} picturesUrl
 */
export function* generateHotels(city, picturesUrl) {
  const random = seededRandom(city.id);
  const nameHotel = createNamer(city, random);

  for (let number = 1; number <= city.hotelCount; number++) {
    const site = findSite(city, random);
    if (!site) continue;
    const stars = chooseStars(city, site, random);
    const { name, chainCode = null, address } = nameHotel(site, stars);
    const amenities = chooseAmenities(site, stars, random);
    const building = chooseBuilding(city, Boolean(chainCode), random);
    const floors = building === 'tower' ? random.integer(9, 24) : random.integer(3, 6);
    const score = Math.min(9.8, random.around(6.5 + stars * 0.5, 2.2 - stars * 0.26));
    // Real catalogues have gaps, mostly at small independent hotels.
    const known = (value) => (chainCode || stars > 3 || random.chance(0.95) ? value : undefined);
    const pictures = known(choosePictures({ building, stars, amenities }, random)) ?? [];
    const tipOdds = stars * (site.central ? 0.055 : 0.025) * (city.areas.length > 0 ? 2 : 1);

    yield {
      ref: `sample/${city.id}/${number}`,
      name,
      lat: site.lat,
      lon: site.lon,
      stars: known(stars),
      address,
      country: city.country,
      timeZone: city.timeZone,
      cityId: city.id,
      chainCode,
      amenities,
      photoUrls: pictures.map((picture) => `${picturesUrl}/${picture}`),
      reviewScore: known(Math.round(score * 10) / 10),
      tips: random.chance(tipOdds) ? writeTips({ floors, amenities }, random) : [],
    };
  }
}
