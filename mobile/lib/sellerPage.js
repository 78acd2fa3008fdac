import { openBrowserAsync } from 'expo-web-browser';
import { COLORS } from '../constants/theme';

/** Opens a seller's page in the in-app browser. */
export const openSellerPage = (url) =>
  openBrowserAsync(url, { toolbarColor: COLORS.deepest, controlsColor: COLORS.link });
