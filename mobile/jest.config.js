const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'country-to-currency',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  setupFilesAfterEnv: ['<rootDir>/jest/hermes.js', '<rootDir>/jest/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
