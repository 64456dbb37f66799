import { MAX_CARDS_PER_DASHBOARD } from '../dashboards/card';
import { MAX_DASHBOARD_COUNT } from '../dashboards/dashboard';
import { formatCount } from '../numbers/format-count';
import type { Separators } from '../numbers/format-options';
import type { PersistedState } from '../persisted-state';
import { MAX_READING_COUNT } from '../trackers/reading';
import { MAX_TRACKER_COUNT } from '../trackers/tracker';
import { countRecords, RECORD_KINDS, type RecordCounts, type RecordKind } from './record-counts';

/** The limit for cards applies to each dashboard. */
const MAX_COUNTS: RecordCounts = {
  dashboard: MAX_DASHBOARD_COUNT,
  card: MAX_CARDS_PER_DASHBOARD,
  tracker: MAX_TRACKER_COUNT,
  reading: MAX_READING_COUNT,
};

export function findExceededLimit(state: PersistedState): RecordKind | undefined {
  const largestCardCount = state.dashboards.reduce(
    (count, { id }) =>
      Math.max(count, state.cards.filter((card) => card.dashboardId === id).length),
    0,
  );
  const counts = { ...countRecords(state), card: largestCardCount };
  return RECORD_KINDS.find((kind) => counts[kind] > MAX_COUNTS[kind]);
}

/** "20 dashboards" or "40 cards on one dashboard". */
export function describeLimit(kind: RecordKind, separators: Separators): string {
  const countText = formatCount(MAX_COUNTS[kind], kind, separators);
  return kind === 'card' ? `${countText} on one dashboard` : countText;
}
