// The finite set of hotel pictures. A file name such as `room-37.webp` says all that is drawn.

export const SCENES = ['front', 'room', 'pool', 'lobby', 'terrace', 'breakfast'];
const BUILDINGS = ['mansard', 'townhouse', 'tower', 'villa', 'pavilion', 'chalet', 'ryokan'];
export const VARIANTS = 32;

/** @typedef {{ scene: string, building: string, variant: number }} Picture */

/** @param {Picture} picture */
export const pictureName = ({ scene, building, variant }) =>
  `${scene}-${BUILDINGS.indexOf(building) * VARIANTS + variant}.webp`;

/** @returns {Picture | null} Null for a name outside the set. */
export function readPictureName(name) {
  const [, scene, number] = name.match(/^([a-z]+)-(0|[1-9]\d*)\.webp$/) ?? [];
  const building = BUILDINGS[Math.floor(number / VARIANTS)];
  if (!building || !SCENES.includes(scene)) return null;
  return { scene, building, variant: number % VARIANTS };
}
