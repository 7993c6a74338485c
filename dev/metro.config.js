const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const nativeWindOptions = require('../nativewind.config');

// NativeWind evaluates ../app.config.ts, which would demand the settings of a release.
process.env.APP_VARIANT = 'development';

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = withNativeWind(config, nativeWindOptions);
