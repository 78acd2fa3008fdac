/** How each amenity is shown. `word` is its name in the middle of a sentence. */
export const AMENITY_LOOKS = {
  wifi: { label: 'Wi-Fi', word: 'Wi-Fi', icon: 'wifi' },
  parking: { label: 'Parking', word: 'parking', icon: 'car-outline' },
  pool: { label: 'Pool', word: 'pool', icon: 'water-outline' },
  gym: { label: 'Gym', word: 'gym', icon: 'barbell' },
  breakfast: { label: 'Breakfast', word: 'breakfast', icon: 'cafe-outline' },
  pets: { label: 'Pets', word: 'pets', icon: 'paw-outline' },
  air_conditioning: { label: 'Air conditioning', word: 'air conditioning', icon: 'snow-outline' },
  restaurant: { label: 'Restaurant', word: 'restaurant', icon: 'restaurant-outline' },
  bar: { label: 'Bar', word: 'bar', icon: 'wine-outline' },
  spa: { label: 'Spa', word: 'spa', icon: 'flower-outline' },
  step_free: { label: 'Step-free access', word: 'step-free access', icon: 'accessibility-outline' },
  shuttle: { label: 'Airport shuttle', word: 'airport shuttle', icon: 'bus-outline' },
};
