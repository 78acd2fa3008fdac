const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { deepest, screen } = require('./constants/palette.json');
const { version } = require('./package.json');

const ENV_FILE = join(__dirname, '../.env');
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
const { env } = process;

const APP_ID = 'com.roomwren.app';

module.exports = {
  name: 'Roomwren',
  slug: 'roomwren',
  scheme: 'roomwren',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: screen,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // A backup would carry the session's tokens and the guest's details off the phone.
    allowBackup: false,
    // Expo's native template requests these permissions, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: screen },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: deepest },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    // The app is in English. Mirrored on an Arabic or Hebrew phone, its slider would run backwards.
    ['expo-localization', { supportsRTL: false }],
    // Without this activity, Android closes the card sheet when the user returns from a banking
    // app's 3-D Secure prompt through the launcher icon.
    ['expo-web-browser', { experimentalLauncherActivity: true }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: screen },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Roomwren uses your location to find hotels near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: {
    supabaseUrl: env.SUPABASE_URL,
    supabaseKey: env.SUPABASE_PUBLISHABLE_KEY,
    sentryDsn: env.SENTRY_DSN,
    webUrl: env.WEB_URL,
    hasMapsKey: {
      android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
    },
  },
};
