import type { DateOrderQuestion } from '../csv-types';
import type { CalendarDate, DateOrder } from './parse-calendar-date';
import type { DatedRow } from './read-row-dates';

const YEAR_LAST_ORDERS: readonly DateOrder[] = ['day-first', 'month-first'];
/** Monthly readings have about the same span in either order. */
const MAX_SPAN_RATIO = 2;

function getTimeMs({ year, month, day }: CalendarDate): number {
  return Date.UTC(year, month - 1, day);
}

function listDates(datedRows: readonly DatedRow[], dateOrder: DateOrder): CalendarDate[] {
  return datedRows.flatMap(({ dates }) => dates[dateOrder] ?? []);
}

function computeSpanMs(timesMs: readonly number[]): number {
  const latestMs = timesMs.reduce((latest, timeMs) => Math.max(latest, timeMs), -Infinity);
  const earliestMs = timesMs.reduce((earliest, timeMs) => Math.min(earliest, timeMs), Infinity);
  return latestMs - earliestMs;
}

/**
 * Nearly every date with a two-digit year is valid with the year at either end: "26/03/14". The
 * year can be first only if that fits most rows, and either keeps them about as close to each other
 * or puts them closer to today.
 */
function isYearFirstPlausible(datedRows: readonly DatedRow[], yearLastOrder: DateOrder): boolean {
  const yearFirstTimesMs = listDates(datedRows, 'year-first').map(getTimeMs);
  if (yearFirstTimesMs.length <= datedRows.length / 2) {
    return false;
  }
  const yearLastTimesMs = listDates(datedRows, yearLastOrder).map(getTimeMs);
  const nowMs = Date.now();
  return (
    computeSpanMs(yearFirstTimesMs) < MAX_SPAN_RATIO * computeSpanMs(yearLastTimesMs) ||
    computeSpanMs([...yearFirstTimesMs, nowMs]) < computeSpanMs([...yearLastTimesMs, nowMs])
  );
}

/** Returns both orders if the rows conflict, as a spreadsheet in another locale can leave them. */
function listYearLastOrders(datedRows: readonly DatedRow[]): readonly DateOrder[] {
  const validOrders = YEAR_LAST_ORDERS.filter((dateOrder) =>
    datedRows.every(({ dates }) => dates[dateOrder] !== null),
  );
  return validOrders.length > 0 ? validOrders : YEAR_LAST_ORDERS;
}

function listPossibleOrders(datedRows: readonly DatedRow[]): readonly DateOrder[] {
  // A mistyped "31/04/26" is valid with the year first, and must not decide the order of other rows.
  const yearLastRows = datedRows.filter(({ dates }) => dates['day-first'] ?? dates['month-first']);
  if (yearLastRows.length === 0) {
    return ['year-first'];
  }
  const yearLastOrders = listYearLastOrders(yearLastRows);
  return yearLastOrders.every((dateOrder) => isYearFirstPlausible(yearLastRows, dateOrder))
    ? [...yearLastOrders, 'year-first']
    : yearLastOrders;
}

/** Of orders that give the same date, only the first is listed. */
function listExampleDates(
  { dates }: DatedRow,
  dateOrders: readonly DateOrder[],
): DateOrderQuestion['exampleDates'] {
  const exampleDates: DateOrderQuestion['exampleDates'] = [];
  for (const dateOrder of dateOrders) {
    const date = dates[dateOrder];
    if (date !== null && exampleDates.every((example) => getTimeMs(example) !== getTimeMs(date))) {
      exampleDates.push({ dateOrder, ...date });
    }
  }
  return exampleDates;
}

/** Returns the order that the rows determine, or else `chosenOrder`, or else the question to ask. */
export function resolveDateOrder(
  datedRows: readonly DatedRow[],
  chosenOrder: DateOrder | undefined,
): DateOrder | DateOrderQuestion {
  const ambiguousRows = datedRows.filter(
    ({ dates }) =>
      dates['day-first'] !== dates['month-first'] || dates['day-first'] !== dates['year-first'],
  );
  const dateOrders = listPossibleOrders(ambiguousRows);
  if (chosenOrder !== undefined && dateOrders.includes(chosenOrder)) {
    return chosenOrder;
  }
  // The example is the first row with the most distinct dates.
  for (let distinctDateCount = dateOrders.length; distinctDateCount > 1; distinctDateCount -= 1) {
    for (const datedRow of ambiguousRows) {
      const exampleDates = listExampleDates(datedRow, dateOrders);
      if (exampleDates.length === distinctDateCount) {
        return { status: 'needs-date-order', exampleText: datedRow.dateText, exampleDates };
      }
    }
  }
  return dateOrders[0] ?? 'day-first';
}
