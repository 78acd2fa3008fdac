const { getDefaultConfig } = require('expo/metro-config');
const { extra } = require('./app.config');

// The web build has the settings compiled into expo-constants, so a cached copy would keep old ones.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: JSON.stringify(extra) };
