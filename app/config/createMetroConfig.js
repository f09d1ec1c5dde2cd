const { getDefaultConfig } = require('expo/metro-config');

/** Shared with the dev entry, so that the end-to-end tests run code that is transformed as the app's is. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // A module is evaluated on its first use, not at launch. Worklets' initialisation also expects this.
  // Babel converts the imports, because Expo's own conversion adds a getter for every export: 260 KB in all.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
