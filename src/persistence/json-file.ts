import { format } from 'date-fns/format';

import type { OutputFile } from '@/services/services';

import type { JsonObject } from './json-object';

/** The file is named after `fileFormat` and the local date: "units-backup-2027-01-09.json". */
export function createJsonFile(fileFormat: string, content: JsonObject, now: Date): OutputFile {
  return {
    name: `${fileFormat}-${format(now, 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    text: JSON.stringify({ format: fileFormat, exportedAt: now.toISOString(), ...content }),
  };
}
