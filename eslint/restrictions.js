const HERMES_MESSAGE = 'Hermes does not implement it on iOS, on Android or on both.';
const BUNDLE_SIZE_MESSAGE = 'Metro does not tree-shake. Import one icon, function or font weight.';

const DOM_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'matchMedia',
  'alert',
  'confirm',
  'prompt',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const RESTRICTED_GLOBALS = [
  ...DOM_GLOBALS.map((name) => ({ name, message: 'Browser code belongs in dev/.' })),
  ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network request.' })),
  ...['crypto', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
];

const RESTRICTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const RESTRICTED_SYNTAX = [
  { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
  {
    selector: 'Property[key.name="fontWeight"], JSXAttribute[name.name="fontWeight"]',
    message: 'Android ignores fontWeight on a loaded font. Set the fontFamily of that weight.',
  },
  {
    selector: 'Literal[value="web"], Property[key.name="web"], Identifier[name="__DEV__"]',
    message: 'src has no web or development branch. Inject the difference through Services.',
  },
];

const PACKAGE_ROOT_IMPORTS = {
  regex: '^(lucide-react-native(/icons)?|date-fns(/locale)?|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: BUNDLE_SIZE_MESSAGE,
};

const PLATFORM_IMPORTS = {
  regex: '^(@?react|@?expo|@shopify/|victory-native|lucide-react-native)',
  message: 'src/domain is pure TypeScript: no React, React Native or Expo.',
};

module.exports = {
  PACKAGE_ROOT_IMPORTS,
  PLATFORM_IMPORTS,
  RESTRICTED_GLOBALS,
  RESTRICTED_PROPERTIES,
  RESTRICTED_SYNTAX,
};
