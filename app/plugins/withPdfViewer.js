const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const { buildPdfViewer } = require('./pdfViewer/buildPdfViewer');

/** Packages the PDF viewer as an Android asset, which keeps it out of the JavaScript bundle. */
module.exports = function withPdfViewer(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await buildPdfViewer(path.join(platformProjectRoot, 'app/src/main/assets/pdfViewer'));
      return modConfig;
    },
  ]);
};
