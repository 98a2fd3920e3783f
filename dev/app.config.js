const { expo } = require('../app.json');

// The release's configuration, with its paths seen from this folder.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { output: 'single', favicon: config.icon },
};
