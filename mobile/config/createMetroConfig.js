const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of the app and of both dev entries. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // The catalogue and the pose model.
  config.resolver.assetExts.push('db', 'tflite');
  // A module is evaluated at its first use, so start-up skips the exercise data and the grammars.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
