import { millisecondsInDay, millisecondsInSecond, secondsInDay } from 'date-fns/constants';

import { normalizeText } from '../normalize-text';
import { createUnambiguousDate, parseCalendarDate, type DatesByOrder } from './parse-calendar-date';
import { parseClockTime, TIME_START_PATTERN, type ClockTime } from './parse-clock-time';

/** A cell with a date, a time or both. */
export type DateTimeCell = { dates: DatesByOrder | null; time: ClockTime | null };

const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
/** 1954 to 2064. */
const SERIAL_DATE_PATTERN = /^[2-5]\d{4}([.,]\d+)?$/;
/** 2001 to 2033, in seconds or milliseconds. */
const UNIX_TIME_PATTERN = /^(1\d{9})(\d{3}|\.\d+)?$/;
/** The spreadsheet serial number of 1 January 1970. */
const UNIX_EPOCH_SERIAL_DATE = 25_569;

function splitEpochSeconds(epochSeconds: number, utcOffsetMinutes: number | null): DateTimeCell {
  const date = new Date(epochSeconds * millisecondsInSecond);
  const midnightMs = Math.floor(epochSeconds / secondsInDay) * millisecondsInDay;
  return {
    dates: createUnambiguousDate(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()),
    time: { msSinceMidnight: date.getTime() - midnightMs, utcOffsetMinutes },
  };
}

/** Parses a date, a time, or a date followed by a time. A bare number is neither. */
export function parseDateTimeText(cellText: string): DateTimeCell | null {
  const text = normalizeText(cellText);
  const timeIndex = text.search(TIME_START_PATTERN);
  const hasTime = timeIndex !== -1;
  const hasDate = timeIndex !== 0;
  const time = hasTime ? parseClockTime(text.slice(timeIndex)) : null;
  const dates = hasDate ? parseCalendarDate(hasTime ? text.slice(0, timeIndex) : text) : null;
  return (hasTime && time === null) || (hasDate && dates === null) ? null : { dates, time };
}

/** For a cell of the date column, where a number is 20260314, a serial date or a Unix time. */
export function parseDateCell(cellText: string): DateTimeCell | null {
  if (SERIAL_DATE_PATTERN.test(cellText)) {
    const dayCount = Number(cellText.replace(',', '.')) - UNIX_EPOCH_SERIAL_DATE;
    const cell = splitEpochSeconds(Math.round(dayCount * secondsInDay), null);
    return Number.isInteger(dayCount) ? { dates: cell.dates, time: null } : cell;
  }
  const unixTimeMatch = UNIX_TIME_PATTERN.exec(cellText);
  if (unixTimeMatch !== null) {
    return splitEpochSeconds(Number(unixTimeMatch[1]), 0);
  }
  return parseDateTimeText(cellText.replace(COMPACT_DATE_PATTERN, '$1-$2-$3'));
}

/** For a cell of the time column, where "7.30" and "7am" are times too. */
export function parseTimeCell(cellText: string): ClockTime | null {
  const clockText = cellText
    .replace(/^(\d\d?)\.(\d\d)\b/, '$1:$2')
    .replace(/^(\d\d?)(?= ?[ap]\.?m)/i, '$1:00');
  return parseDateTimeText(clockText)?.time ?? null;
}
