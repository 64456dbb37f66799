import type { FormatOptions } from '../numbers/format-options';
import type { DateOptions } from './format-date';
import type { Reading } from './reading';
import type { Tracker } from './tracker';

/** A tracker with its readings and the options to format them. */
export type TrackerDisplay = {
  tracker: Tracker;
  /** All of the tracker's readings, oldest first. */
  readings: readonly Reading[];
  formatOptions: FormatOptions;
  dateOptions: DateOptions;
};
