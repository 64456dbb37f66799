import type { DateOrderQuestion } from '../csv-types';
import type { DateOrder } from './parse-calendar-date';
import type { DatedRow } from './read-row-dates';

/**
 * Returns the order that the rows prove, or else `chosenOrder`, or else the question to ask. Rows
 * that prove both orders, as a spreadsheet in another locale can leave them, prove neither.
 */
export function resolveDateOrder(
  datedRows: readonly DatedRow[],
  chosenOrder: DateOrder | undefined,
): DateOrder | DateOrderQuestion {
  const hasDayFirstDate = datedRows.some(({ dates }) => dates['month-first'] === null);
  const hasMonthFirstDate = datedRows.some(({ dates }) => dates['day-first'] === null);
  if (hasDayFirstDate !== hasMonthFirstDate) {
    return hasDayFirstDate ? 'day-first' : 'month-first';
  }
  if (chosenOrder !== undefined) {
    return chosenOrder;
  }
  for (const { dateText, dates } of datedRows) {
    const { 'day-first': dayFirstDate, 'month-first': monthFirstDate } = dates;
    if (dayFirstDate && monthFirstDate && dayFirstDate.day !== monthFirstDate.day) {
      const exampleDates = { 'day-first': dayFirstDate, 'month-first': monthFirstDate };
      return { status: 'needs-date-order', exampleText: dateText, exampleDates };
    }
  }
  // No date has two meanings, so either order gives the same result.
  return 'day-first';
}
