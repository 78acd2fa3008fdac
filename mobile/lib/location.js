import * as Location from 'expo-location';
import { Platform } from 'react-native';

// Indoors a fix may never come, and expo-location would wait for it for ever.
const FIX_WITHIN_MS = 15_000;

// A thousandth of a degree is about 100 m: enough to find hotels, too coarse to name a door.
const coarse = (degrees) => Number(degrees.toFixed(3));

const fix = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position in time')), FIX_WITHIN_MS);
    // Browsers take `maximumAge`; without it they are allowed a position of any age.
    Location.getCurrentPositionAsync({ maximumAge: 60_000 })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

let refusedSinceLaunch = false;

/** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
export async function locationPermission() {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  // Android also says "denied" once a yes for "Only this time" has run out.
  const mayHaveLapsed = Platform.OS === 'android' && canAskAgain && !refusedSinceLaunch;
  return status === 'denied' && mayHaveLapsed ? 'undetermined' : status;
}

/**
 * Asks for the permission if need be, then for the device's rough position.
 * @returns {Promise<import('@roomwren/rules/geo').Point | null>} Null if the traveller refuses.
 */
export async function roughPosition() {
  const { status } = await Location.requestForegroundPermissionsAsync();
  refusedSinceLaunch = status !== 'granted';
  if (refusedSinceLaunch) return null;
  const { coords } = await fix();
  return { lat: coarse(coords.latitude), lon: coarse(coords.longitude) };
}
