import { joinPhrases } from '../join-phrases';
import { formatCount } from '../numbers/format-count';
import type { Separators } from '../numbers/format-options';
import type { PersistedState } from '../persisted-state';
import { countReadings } from '../trackers/reading';

export const RECORD_KINDS = ['dashboard', 'card', 'tracker', 'reading'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];
export type RecordCounts = Record<RecordKind, number>;

export function countRecords(state: PersistedState): RecordCounts {
  return {
    dashboard: state.dashboards.length,
    card: state.cards.length,
    tracker: state.trackers.length,
    reading: countReadings(state.readingsByTrackerId),
  };
}

/** "1 tracker and 20 readings", or an empty string if `nextState` has no more records. */
export function describeAddedRecords(
  state: PersistedState,
  nextState: PersistedState,
  separators: Separators,
): string {
  const counts = countRecords(state);
  const nextCounts = countRecords(nextState);
  return joinPhrases(
    RECORD_KINDS.filter((kind) => nextCounts[kind] > counts[kind]).map((kind) =>
      formatCount(nextCounts[kind] - counts[kind], kind, separators),
    ),
  );
}
