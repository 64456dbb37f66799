import type { CsvFileError } from '@/domain/csv/csv-types';
import { formatCount } from '@/domain/numbers/format-count';
import type { Separators } from '@/domain/numbers/format-options';
import { MAX_READING_COUNT } from '@/domain/trackers/reading';

import { MAX_CSV_SIZE_MEGABYTES } from './use-csv-file';

export type FileMessage = { title: string; message: string };

export function describePickError(status: 'too-large' | 'not-utf-8' | 'unreadable'): FileMessage {
  switch (status) {
    case 'too-large':
      return {
        title: 'File too large',
        message: `A CSV file can be up to ${MAX_CSV_SIZE_MEGABYTES} MB. Export a shorter period, or remove the columns you don’t need.`,
      };
    case 'not-utf-8':
      return {
        title: 'File not recognised',
        message:
          'Save it as CSV UTF-8 in your spreadsheet app, then try again. If it’s a ZIP file, unzip it and choose the CSV file inside.',
      };
    case 'unreadable':
      return {
        title: 'Couldn’t open the file',
        message: 'If it’s kept in the cloud, download it to this phone, then try again.',
      };
  }
}

export function describeFileError(error: CsvFileError, separators: Separators): FileMessage {
  switch (error.cause) {
    case 'no-rows':
      return {
        title: 'This file is empty',
        message: 'It has no rows to import. Export it again, and check the dates it covers.',
      };
    case 'no-table':
      return {
        title: 'File not recognised',
        message:
          'It needs a column of dates and a column of values, such as “Date” and “Weight (kg)”, separated by commas, semicolons or tabs.',
      };
    case 'unclosed-quote':
      return {
        title: `Check line ${error.lineNumber}`,
        message:
          'A quotation mark there is never closed, so the rows after it can’t be told apart. Remove it, then try again.',
      };
    case 'too-many-rows':
      return {
        title: 'Too many readings',
        message: `Units holds up to ${formatCount(MAX_READING_COUNT, 'reading', separators)} in all, and this file has more. Export a shorter period.`,
      };
  }
}

export function describeReadingLimit(excessCount: number, separators: Separators): FileMessage {
  const limitText = formatCount(MAX_READING_COUNT, 'reading', separators);
  const excessText = formatCount(excessCount, 'reading', separators);
  return {
    title: 'Too many readings',
    message: `Units holds up to ${limitText} in all, and this file would go over by ${excessText}. Export a shorter period, or delete a tracker you no longer need.`,
  };
}
