import { format } from 'node:util';

import { configureGlobal } from 'fast-check';

import { setTimeZone } from '../time-zone';

const DEFAULT_TIME_ZONE = 'Europe/London';
const PROPERTY_TEST_SEED = 20270109;

const consoleErrors: Error[] = [];

function recordConsoleCall(...consoleArguments: unknown[]): void {
  consoleErrors.push(new Error(`Unexpected console output: ${format(...consoleArguments)}`));
}

function resetGlobals(): void {
  setTimeZone(DEFAULT_TIME_ZONE);
  console.error = recordConsoleCall;
  console.warn = recordConsoleCall;
}

configureGlobal({ seed: PROPERTY_TEST_SEED });
resetGlobals();

// The error is thrown here because the code under test could catch one thrown by console.error.
afterEach(() => {
  resetGlobals();
  const [firstError] = consoleErrors.splice(0);
  if (firstError !== undefined) {
    throw firstError;
  }
});
