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

export const TRACKER_TYPE_NAMES: Record<TrackerType, string> = {
  weight: 'Weight',
  height: 'Height',
  waist: 'Waist',
  distance: 'Distance',
  temperature: 'Temperature',
  'run-time': 'Run time',
  custom: 'Custom',
};
