module.exports = require('@lanyard/app/babel.config');
