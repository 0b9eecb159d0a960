const { getDefaultConfig } = require('expo/metro-config');

// The API and the portal start at the same time and need the other cores.
module.exports = { ...getDefaultConfig(__dirname), maxWorkers: 2 };
