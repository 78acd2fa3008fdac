import * as Location from 'expo-location';

// A thousandth of a degree is about 100 m: enough to find hotels, too coarse to name a door.
const coarse = (degrees) => Number(degrees.toFixed(3));

/** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
export const locationPermission = async () =>
  (await Location.getForegroundPermissionsAsync()).status;

/**
 * Asks for the permission if need be, then for the device's rough position.
 * @returns {Promise<import('@roomwren/rules/geo').Point | null>} Null if the traveller refuses.
 */
export async function roughPosition() {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== 'granted') return null;
  const { coords } = await Location.getCurrentPositionAsync();
  return { lat: coarse(coords.latitude), lon: coarse(coords.longitude) };
}
