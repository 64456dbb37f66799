import { formatISO } from 'date-fns/formatISO';

/** Characters that a file system or a file URI reserves. */
const RESERVED_CHARACTERS_PATTERN = /[\s/\\:*?"<>|#%.[\]{}^`]+/g;

export function createCsvFileName(trackerName: string, exportDate: Date): string {
  const baseName = trackerName.replace(RESERVED_CHARACTERS_PATTERN, ' ').trim() || 'Readings';
  const dateText = formatISO(exportDate, { representation: 'date' });
  return `${baseName.replaceAll(' ', '-')}-${dateText}.csv`;
}
