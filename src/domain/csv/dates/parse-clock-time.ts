import { millisecondsInSecond, minutesInHour } from 'date-fns/constants';

import { HOUR, MINUTE } from '../../units/constants';

export type ClockTime = {
  msSinceMidnight: number;
  /** Null for a local time. */
  utcOffsetMinutes: number | null;
};

/** Matches the start of a time: "T07:02", "7:02", "7h02" or "下午7:02". */
export const TIME_START_PATTERN = /(?:(?:[上下]午|午[前後]|오[전후]) ?|t|\b)\d{1,2}[:h]\d\d/;

const DIGITS_PATTERN = /t?(\d{1,2})[:h]([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?(?: ?(?:uhr|h)\b)?/;
const AM_PATTERN = /\ba\.? ?m\b\.?|上午|午前|오전/;
const PM_PATTERN = /\bp\.? ?m\b\.?|下午|午後|오후/;
const UTC_OFFSET_PATTERN = /^(?:z|utc|gmt|(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)$/i;
/** "BST" and "CST" each name several zones, so such a time is kept as the local time it shows. */
const ZONE_ABBREVIATION_PATTERN = /^[a-z]{2,3}t$/;

/** Parses "Z", "+0100" or "UTC-05:30" as minutes east of UTC. */
export function parseUtcOffset(offsetText: string): number | null {
  const match = UTC_OFFSET_PATTERN.exec(offsetText);
  if (match === null) {
    return null;
  }
  const [, sign, hours = '0', minutes = '0'] = match;
  const magnitude = Number(hours) * minutesInHour + Number(minutes);
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}

function convertTo24Hour(hour: number, markerText: string): number {
  if (hour < 12 && PM_PATTERN.test(markerText)) {
    return hour + 12;
  }
  return hour === 12 && AM_PATTERN.test(markerText) ? 0 : hour;
}

/** Parses normalized text that holds a time of day, with any AM or PM marker and zone. */
export function parseClockTime(timeText: string): ClockTime | null {
  const match = DIGITS_PATTERN.exec(timeText);
  if (match === null) {
    return null;
  }
  const [digitsText, hourText, minuteText, secondText = '0'] = match;
  const markerText = timeText.replace(digitsText, ' ');
  const hour = convertTo24Hour(Number(hourText), markerText);
  const zoneText = markerText.replace(AM_PATTERN, '').replace(PM_PATTERN, '').trim();
  const utcOffsetMinutes = parseUtcOffset(zoneText);
  const isValidZone =
    zoneText === '' || utcOffsetMinutes !== null || ZONE_ABBREVIATION_PATTERN.test(zoneText);
  if (hour > 23 || !isValidZone) {
    return null;
  }
  const seconds = hour * HOUR + Number(minuteText) * MINUTE + Number(secondText.replace(',', '.'));
  return { msSinceMidnight: Math.round(seconds * millisecondsInSecond), utcOffsetMinutes };
}
