const TIMESTAMP_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const SHORTEST_MONTH_DAY_COUNT = 28;

/** True for a real instant in the form of `Date.prototype.toISOString`. */
export function isTimestamp(value: unknown): value is string {
  if (typeof value !== 'string' || !TIMESTAMP_PATTERN.test(value)) {
    return false;
  }
  const dayOfMonth = Number(value.slice(8, 10));
  return dayOfMonth <= SHORTEST_MONTH_DAY_COUNT || new Date(value).getUTCDate() === dayOfMonth;
}

/** Orders timestamps oldest first. */
export function compareTimestamps(timestamp: string, otherTimestamp: string): number {
  if (timestamp === otherTimestamp) {
    return 0;
  }
  return timestamp < otherTimestamp ? -1 : 1;
}
