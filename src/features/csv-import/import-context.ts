import type { CsvChoices } from '@/domain/csv/csv-types';
import type { Tracker } from '@/domain/trackers/tracker';

import type { ImportHandler } from './use-import-action';

/** What the steps that follow the choice of a tracker have in common. */
export type ImportContext = {
  fileName: string;
  /** Stored already, or a draft that the import adds. */
  tracker: Tracker;
  /** True for a suggested tracker, whose display unit the user has not chosen. */
  isUnitFromFile: boolean;
  choices: CsvChoices;
  /** Merges `choices` into the current ones, and parses the file again. */
  onChoose: (choices: CsvChoices) => void;
  onPickFile: () => void;
  onImport: ImportHandler;
};
