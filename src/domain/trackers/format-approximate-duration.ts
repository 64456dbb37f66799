/** Each applies below its `limitDayCount`. */
const DURATION_UNITS = [
  { name: 'day', dayCount: 1, limitDayCount: 6.5 },
  { name: 'week', dayCount: 7, limitDayCount: 59 },
  { name: 'month', dayCount: 365.25 / 12, limitDayCount: 700 },
  { name: 'year', dayCount: 365.25, limitDayCount: 3653 },
];

/** "about a day" or "about 2 weeks". */
export function formatApproximateDuration(dayCount: number): string {
  const unit = DURATION_UNITS.find(({ limitDayCount }) => dayCount < limitDayCount);
  if (unit === undefined) {
    return 'over 10 years';
  }
  const count = Math.round(dayCount / unit.dayCount);
  return count <= 1 ? `about a ${unit.name}` : `about ${count} ${unit.name}s`;
}
