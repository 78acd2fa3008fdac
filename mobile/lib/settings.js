import Constants from 'expo-constants';

/** The public settings that app.config.js reads from `.env`. */
export const SETTINGS = Constants.expoConfig.extra;
