import { isExists } from 'date-fns/isExists';

import { createTermSet } from '../normalize-text';
import { findMonth } from './month-names';

const DATE_ORDERS = ['day-first', 'month-first', 'year-first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** `month` is 1 to 12. */
export type CalendarDate = { year: number; month: number; day: number };

/** What one text means in each order; null where that date does not exist. */
export type DatesByOrder = Record<DateOrder, CalendarDate | null>;

const TOKEN_PATTERN = /\d+|[^\d\s.,/()'-]+/g;
const DIGITS_PATTERN = /^\d/;
const FILLER_TERMS = createTermSet(
  'at, of, st, nd, rd, th, um, er, à, às, de, las, om, kl, r, 年, 月, 日, 년, 월, 일',
);
const MIN_YEAR = 1900;
const MAX_YEAR = 9998;
/** As in POSIX, 68 is 2068 and 69 is 1969. */
const TWO_DIGIT_YEAR_PIVOT = 69;

function parseYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length !== 2) {
    return year;
  }
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function createCalendarDate(year: number, month: number, day: number): CalendarDate | null {
  const isValid = year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day);
  return isValid ? { year, month, day } : null;
}

export function createUnambiguousDate(
  year: number,
  month: number,
  day: number,
): DatesByOrder | null {
  const date = createCalendarDate(year, month, day);
  return date === null ? null : { 'day-first': date, 'month-first': date, 'year-first': date };
}

function rejectImpossibleDate(dates: DatesByOrder): DatesByOrder | null {
  return DATE_ORDERS.some((dateOrder) => dates[dateOrder] !== null) ? dates : null;
}

function parseNumericDate(numberTexts: string[], isYearFirst: boolean): DatesByOrder | null {
  const [first = '', second = '', third = ''] = numberTexts;
  if (isYearFirst) {
    return createUnambiguousDate(parseYear(first), Number(second), Number(third));
  }
  return rejectImpossibleDate({
    'day-first': createCalendarDate(parseYear(third), Number(second), Number(first)),
    'month-first': createCalendarDate(parseYear(third), Number(first), Number(second)),
    'year-first':
      third.length <= 2
        ? createCalendarDate(parseYear(first), Number(second), Number(third))
        : null,
  });
}

function parseNamedMonthDate(
  numberTexts: string[],
  month: number,
  isYearFirst: boolean,
): DatesByOrder | null {
  const [first = '', second = ''] = numberTexts;
  if (isYearFirst) {
    return createUnambiguousDate(parseYear(first), month, Number(second));
  }
  const yearLastDate = createCalendarDate(parseYear(second), month, Number(first));
  return rejectImpossibleDate({
    'day-first': yearLastDate,
    'month-first': yearLastDate,
    'year-first': createCalendarDate(parseYear(first), month, Number(second)),
  });
}

/**
 * Parses normalized text with no time: three numbers, or two and a month name. One other term may
 * lead, which admits a weekday in any language.
 */
export function parseCalendarDate(dateText: string): DatesByOrder | null {
  const numberTexts: string[] = [];
  let namedMonth: number | null = null;
  const tokens: string[] = dateText.match(TOKEN_PATTERN) ?? [];
  for (const token of tokens) {
    if (DIGITS_PATTERN.test(token)) {
      numberTexts.push(token);
    } else if (findMonth(token) !== null) {
      // The last name wins: in "mar. 14 avr. 2026", the first is Tuesday.
      namedMonth = findMonth(token);
    } else if (token !== tokens[0] && !FILLER_TERMS.has(token)) {
      return null;
    }
  }

  const isYearFirst = numberTexts[0]?.length === 4 || tokens[1] === '年' || tokens[1] === '년';
  if (numberTexts.length === 3 && namedMonth === null) {
    return parseNumericDate(numberTexts, isYearFirst);
  }
  if (numberTexts.length !== 2 || namedMonth === null) {
    return null;
  }
  return parseNamedMonthDate(numberTexts, namedMonth, isYearFirst);
}
