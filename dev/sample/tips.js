import { fill, readData } from './data.js';

const TIPS = readData('tips');

/**
 * One or two rooms to request and to avoid, true to the hotel's height and amenities.
 * @param {{ floors: number, amenities: string[] }} hotel
 * @param {import('../random.js').Random} random
 * @returns {{ kind: string, roomLabel: string, reason: string, daysOld: number }[]}
 */
export function writeTips({ floors, amenities }, random) {
  return ['request', 'avoid'].flatMap((kind) => {
    const fitting = ['any', ...amenities].flatMap((need) => Object.entries(TIPS[kind][need] ?? {}));
    return random
      .shuffle(fitting)
      .slice(0, random.chance(0.3) ? 2 : 1)
      .map(([rooms, reason]) => ({
        kind,
        roomLabel: fill(rooms, { top: floors }, random),
        reason: fill(reason, {}, random),
        daysOld: random.integer(7, 500),
      }));
  });
}
