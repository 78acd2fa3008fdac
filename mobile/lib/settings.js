import Constants from 'expo-constants';

/** The public settings that app.config.js reads from `.env`. */
export const SETTINGS = Constants.expoConfig.extra;

export const APP_VERSION = Constants.expoConfig.version;
