const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, plus the catalogue and the pose model as assets. The dev entries use the same. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push('db', 'tflite');
  return config;
}

module.exports = { createMetroConfig };
