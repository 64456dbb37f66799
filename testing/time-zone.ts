import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env. Only the real one changes the time zone.
const hostProcess: NodeJS.Process = runInThisContext('process');

/**
 * Sets the IANA time zone of `Date` and of new `Intl` formatters until the current test ends.
 * Call it in a test or in `beforeEach`.
 */
export function setTimeZone(timeZone: string): void {
  hostProcess.env.TZ = timeZone;
}
