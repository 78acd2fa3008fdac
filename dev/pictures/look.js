import { seededRandom } from '../random.js';
import { HOURS, mix, SCHEMES } from './colours.js';
import { mansard, tower, townhouse } from './parts/cityBuildings.js';
import { chalet, pavilion, ryokan, villa } from './parts/countryBuildings.js';
import { hills, peaks, rooftops, sea, skyline } from './parts/horizons.js';
import { cherryTree, cypress, limeTree, palm, pine } from './parts/plants.js';
import { arch, box } from './svg.js';

// What goes with each kind of building: its distance, its trees and the shape of its windows.
const SETTINGS = {
  mansard: { building: mansard, distance: rooftops, tree: limeTree, opening: arch, inTown: true },
  townhouse: {
    building: townhouse,
    distance: rooftops,
    tree: limeTree,
    opening: box,
    inTown: true,
  },
  tower: { building: tower, distance: skyline, tree: limeTree, opening: box, inTown: true },
  villa: { building: villa, distance: hills, tree: cypress, opening: arch },
  pavilion: { building: pavilion, distance: sea, tree: palm, opening: box },
  chalet: { building: chalet, distance: peaks, tree: pine, opening: box },
  ryokan: { building: ryokan, distance: hills, tree: cherryTree, opening: box },
};

/**
 * All that a part needs to draw itself: its setting, `scheme`, `hour` and `random`, and `lit`,
 * which says how a colour looks outdoors at that hour.
 * @param {{ building: string, scheme: number, hour: keyof HOURS, seed: string }} choices
 */
export const createLook = ({ building, scheme, hour, seed }) => ({
  ...SETTINGS[building],
  scheme: SCHEMES[scheme],
  hour: HOURS[hour],
  random: seededRandom(seed),
  lit: (colour) => mix(colour, HOURS[hour].near, HOURS[hour].gloom),
});
