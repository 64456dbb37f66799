type ScreenPath = {
  name: string;
  route: string;
  /** The controls to press, in order, after `route` has opened. */
  controlLabels?: (string | RegExp)[];
};

/** The way to each main screen and sheet of the demo data, for Jest and Playwright. */
export const SCREEN_PATHS: ScreenPath[] = [
  { name: 'dashboard', route: '/' },
  { name: 'reorder mode', route: '/', controlLabels: ['Edit'] },
  { name: 'dashboard list', route: '/dashboards' },
  { name: 'dashboard list being edited', route: '/dashboards', controlLabels: ['Edit'] },
  { name: 'new dashboard', route: '/dashboard-editor' },
  { name: 'card category', route: '/card-editor' },
  { name: 'card units', route: '/card-editor?cardId=cooking-0' },
  { name: 'card size', route: '/card-editor', controlLabels: ['Length', 'Choose size'] },
  { name: 'tracker choice', route: '/card-editor', controlLabels: ['Tracker'] },
  { name: 'new tracker', route: '/card-editor', controlLabels: ['Tracker', 'New tracker'] },
  { name: 'converter', route: '/converter/everyday-4' },
  { name: 'unit picker', route: '/converter/everyday-4', controlLabels: [/^To unit/] },
  { name: 'ingredient picker', route: '/converter/cooking-0', controlLabels: [/^Ingredient/] },
  { name: 'quick convert', route: '/quick-convert' },
  { name: 'quick convert results', route: '/quick-convert', controlLabels: ['70 mph'] },
  { name: 'tracker', route: '/tracker/weight' },
  { name: 'tracker menu', route: '/tracker/weight', controlLabels: ['Tracker menu'] },
  { name: 'tracker editor', route: '/tracker-editor?trackerId=weight' },
  { name: 'goal editor', route: '/goal-editor?trackerId=weight' },
  { name: 'reading editor', route: '/reading-editor?trackerId=weight' },
  { name: 'settings', route: '/settings' },
  { name: 'tracker list', route: '/settings/trackers' },
  { name: 'CSV import', route: '/csv-import' },
  { name: 'backup import', route: '/backup-import' },
];
