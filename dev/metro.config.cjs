const { createMetroConfig } = require('@lanyard/app/config/createMetroConfig');

module.exports = createMetroConfig(__dirname);
