const path = require('node:path');

const appConfig = require('../tailwind.config');

module.exports = {
  ...appConfig,
  content: [path.join(__dirname, 'simulator/**/*.tsx'), ...appConfig.content],
};
