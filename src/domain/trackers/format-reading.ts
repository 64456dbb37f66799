import { getSpokenText, type FormattedQuantity } from '../units/formatted-quantity';
import { formatReadingTime } from './format-date';
import { formatReadingValue } from './format-tracker-value';
import type { Reading } from './reading';
import type { TrackerDisplay } from './tracker-display';

type FormattedReading = {
  quantity: FormattedQuantity;
  timeText: string;
  /** The note on one line. */
  notePreview: string;
  /** "80 kilograms, Today, 07:12, morning". */
  spokenText: string;
};

export function formatReading(reading: Reading, display: TrackerDisplay): FormattedReading {
  const quantity = formatReadingValue(reading.valueBase, display.tracker, display.formatOptions);
  const timeText = formatReadingTime(reading, display.dateOptions);
  const notePreview = reading.note.replace(/\s+/g, ' ');
  const spokenTexts = [getSpokenText(quantity), timeText, notePreview].filter(Boolean);
  return { quantity, timeText, notePreview, spokenText: spokenTexts.join(', ') };
}
