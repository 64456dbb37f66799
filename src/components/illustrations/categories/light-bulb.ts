import type { Drawing } from '../drawing';

export const LIGHT_BULB: Drawing = [
  { paint: 'tintShape', path: 'M24 45c0-8-9-10-9-22a17 17 0 0 1 34 0c0 12-9 14-9 22z' },
  { paint: 'accentShape', path: 'M24 45h16v9l-5 6h-6l-5-6z' },
  { paint: 'thinOutline', path: 'M24 49.5h16M24 54h16M29 45l-4-20M35 45l4-20' },
  { paint: 'colorLine', strokeWidth: 2, path: 'M25 25l3.5-4 3.5 4 3.5-4 3.5 4' },
];
