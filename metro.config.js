const { getDefaultConfig } = require('expo/metro-config');

module.exports = require('./scripts/tuneMetro')(getDefaultConfig(__dirname));
