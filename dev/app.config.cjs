// Expo loads only this file; tsx compiles the TypeScript that it requires.
require('tsx/cjs');
const { createAppConfig } = require('@lanyard/app/config/createAppConfig');

module.exports = {
  ...createAppConfig({ applicationId: 'au.com.lanyard.app.dev', assetDirectory: '../app/assets' }),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', lang: 'en' },
};
