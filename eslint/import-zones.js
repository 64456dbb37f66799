const { readdirSync } = require('node:fs');
const path = require('node:path');

const FEATURE_DEPENDENCIES = [
  'domain',
  'services',
  'theme',
  'persistence',
  'store',
  'hooks',
  'components',
];

/** For each directory of src, the other directories of src that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  theme: ['domain'],
  device: ['services'],
  persistence: ['domain', 'services'],
  store: ['domain', 'services', 'persistence'],
  hooks: ['domain', 'services', 'persistence', 'store'],
  components: ['domain', 'theme'],
  app: [...FEATURE_DEPENDENCIES, 'features'],
  'create-app.tsx': [...FEATURE_DEPENDENCIES, 'features'],
};

const FEATURE_NAMES = readdirSync(path.join(__dirname, '../src/features'));

function createZone(directory, allowedDirectories) {
  const exceptions = [directory, ...allowedDirectories];
  return {
    target: `./src/${directory}`,
    from: './src',
    except: exceptions,
    message: `src/${directory} may import only: ${exceptions.join(', ')}.`,
  };
}

const LAYER_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) =>
    createZone(directory, allowedDirectories),
  ),
  ...FEATURE_NAMES.map((name) => createZone(`features/${name}`, FEATURE_DEPENDENCIES)),
  {
    target: ['./dev', './testing', './e2e', './benchmarks'],
    from: './src/device',
    message: 'Only index.ts imports src/device.',
  },
];

const TOOLING_ZONE = {
  target: ['./src', './index.ts'],
  from: ['./dev', './testing', './e2e', './benchmarks'],
  message: 'In src, only tests import development tooling.',
};

module.exports = { LAYER_ZONES, TOOLING_ZONE };
