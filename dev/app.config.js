const { version } = require('../package.json');

module.exports = {
  name: 'Units',
  slug: 'units-preview',
  version,
  scheme: 'units',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
