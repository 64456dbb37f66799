/** The start time of the fake clock, in Jest and in Playwright. */
export const NOW = '2027-01-09T09:41:00Z';
