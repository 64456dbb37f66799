import { setTimeZone } from '@testing/time-zone';
import { BRITISH_DATE_OPTIONS, parseDay, TODAY } from '@testing/tracker-fixtures';

import { createTimeTicks } from './time-axis';

describe.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  test.each([
    ['2027-01-03', ['4 Jan', '6 Jan', '8 Jan']],
    ['2026-12-11', ['14 Dec', '21 Dec', '28 Dec', '4 Jan']],
    ['2026-10-11', ['Nov', 'Dec', '2027']],
    ['2026-01-10', ['Mar', 'May', 'Jul', 'Sep', 'Nov', '2027']],
    ['2022-01-11', ['2023', '2024', '2025', '2026', '2027']],
    ['1985-06-01', ['1990', '2000', '2010', '2020']],
  ])('labels the days from %s to 9 January 2027', (firstDate, expectedLabels) => {
    setTimeZone(timeZone);

    const ticks = createTimeTicks(
      { minimum: parseDay(firstDate), maximum: TODAY + 1 },
      BRITISH_DATE_OPTIONS,
    );

    expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });
});
