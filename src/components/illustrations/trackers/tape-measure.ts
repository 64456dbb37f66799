import type { Drawing } from '../drawing';

export const TAPE_MEASURE: Drawing = [
  {
    paint: 'tintShape',
    path:
      'M4 20v17c0 6 9 10 21 10 13 0 19 1 30 7V37c-11-6-17-7-30-7C13 30 4 26 4 20z' +
      'M46 20v12.8C39 30.4 34 30 25 30c12 0 21-4 21-10z',
  },
  { paint: 'surfaceShape', path: 'M4 20c0-6 9-10 21-10s21 4 21 10-9 10-21 10S4 26 4 20z' },
  {
    paint: 'thinOutline',
    path:
      'M25 30c9 0 16-4 16-9 0-4.5-7-7.5-16-7.5S10 16 10 20s7 6.5 15 6.5c6 0 10.5-2.5 10.5-5.5S31 17 25 17c-5 0-9 1-9 3s4 3 9 3c3 0 5-1 5-2.2' +
      'M8 43v-7M12 45.2v-4M16.5 46.4v-7M21 46.9v-4M25.5 47v-7M30 47v-4M34.5 47.4v-7M39 48v-4M43.5 49v-7M48 50.6v-4',
  },
  { paint: 'accentShape', path: 'M52.5 34.5l7.5 4v19.5l-7.5-4z' },
];
