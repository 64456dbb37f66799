import { getDisplayText, getSpokenText, type FormattedQuantity } from '../units/formatted-quantity';
import { formatLatestChange } from './change';
import { formatInlineDate, formatRelativeDate } from './format-date';
import { formatReadingValue } from './format-tracker-value';
import { getReadingDay } from './local-time';
import type { TrackerDisplay } from './tracker-display';

export type ReadingsSummary = {
  latestQuantity: FormattedQuantity;
  /** "↓ 0.4 kg"; null with one reading. */
  changeText: string | null;
  /** "Today". */
  dateText: string;
  /** True if the reading is more than a month old. */
  isStale: boolean;
  /** "79 kilograms, today, down 0.4 kilograms". */
  spokenText: string;
};

const MAX_RECENT_DAY_COUNT = 30;

/** Describes the latest reading. Null if there is none. */
export function summarizeReadings({
  tracker,
  readings,
  formatOptions,
  dateOptions,
}: TrackerDisplay): ReadingsSummary | null {
  const latestReading = readings.at(-1);
  if (latestReading === undefined) {
    return null;
  }
  const latestDay = getReadingDay(latestReading);
  const latestQuantity = formatReadingValue(latestReading.valueBase, tracker, formatOptions);
  const change = formatLatestChange(readings, tracker, formatOptions);
  const spokenReading = `${getSpokenText(latestQuantity)}, ${formatInlineDate(latestDay, dateOptions)}`;
  return {
    latestQuantity,
    changeText: change?.displayText ?? null,
    dateText: formatRelativeDate(latestDay, dateOptions),
    isStale: dateOptions.today - latestDay > MAX_RECENT_DAY_COUNT,
    spokenText: change === null ? spokenReading : `${spokenReading}, ${change.spokenText}`,
  };
}

/** "Last reading 79.4 kg, yesterday". */
export function describeLastReading(display: TrackerDisplay): string {
  const lastReading = display.readings.at(-1);
  if (lastReading === undefined) {
    return 'No readings yet';
  }
  const quantity = formatReadingValue(
    lastReading.valueBase,
    display.tracker,
    display.formatOptions,
  );
  const dateText = formatInlineDate(getReadingDay(lastReading), display.dateOptions);
  return `Last reading ${getDisplayText(quantity)}, ${dateText}`;
}
