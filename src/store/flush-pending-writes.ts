import type { AppThunk } from './create-store';

/**
 * Resolves to true once every change so far is stored. After a failed write it resolves to false:
 * the change stays pending and is retried, and every screen shows a banner.
 */
export function flushPendingWrites(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { stateWriter }) => stateWriter?.flushWrites() ?? false;
}
