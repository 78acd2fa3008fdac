/** The amenities that the quiz asks about and that the match score counts. */
export const MUST_HAVES = ['wifi', 'parking', 'pool', 'gym', 'breakfast', 'pets'];

/** Every amenity that the catalogue records. */
export const AMENITIES = [
  ...MUST_HAVES,
  'air_conditioning',
  'restaurant',
  'bar',
  'spa',
  'step_free',
  'shuttle',
];
