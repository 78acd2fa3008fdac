// Stand-ins for the native halves of libraries. Supabase is never mocked: component tests
// cover what needs no server, and the browser tests cover the rest.

// Loaded before any test turns on fake timers, after which TZDate would extend the fake Date.
import '@date-fns/tz';
import 'react-native-gesture-handler/jestSetup';

// Node 20 has no WebSocket, and the SDK wants one even though Realtime is never used.
globalThis.WebSocket ??= class UnusedSocket {};
globalThis.fetch = jest.fn(() => Promise.reject(new Error('fetch failed')));

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// The router's testing library swaps Reanimated for this mock, which lacks one hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// Each provider measures a whole phone, unless its test says otherwise.
jest.mock('react-native-safe-area-context', () => {
  const library = require('react-native-safe-area-context/jest/mock').default;
  const { PHONE } = require('./phone');
  const SafeAreaProvider = (props) => (
    <library.SafeAreaProvider initialMetrics={PHONE} {...props} />
  );
  return { ...library, SafeAreaProvider };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  ...require('@react-native-community/netinfo/jest/netinfo-mock'),
  addEventListener: jest.fn((listener) => {
    listener({ isConnected: false });
    return jest.fn();
  }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'InlinePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// Only the native views: the clustering library is the real one.
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetTextInput: 'SheetInput',
}));
// Nothing has a size under Jest, and a FlashList without sizes mounts every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(0),
    measureItemLayout: sized(150),
  };
});
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-IE', regionCode: 'IE' }],
  getCalendars: () => [{ timeZone: 'Europe/Dublin' }],
}));
jest.mock('../lib/settings', () => ({
  SETTINGS: {
    supabaseUrl: 'http://supabase.invalid',
    supabaseKey: 'unused',
    hasMapsKey: { ios: true, android: true },
  },
}));
