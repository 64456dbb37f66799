export const TRACKER_TYPES = [
  'weight',
  'height',
  'waist',
  'distance',
  'temperature',
  'run-time',
  'custom',
] as const;

export type TrackerType = (typeof TRACKER_TYPES)[number];
