import { mergeBackup } from '@/domain/backup/merge-backup';
import { describeAddedRecords } from '@/domain/backup/record-counts';
import { describeLimit } from '@/domain/backup/record-limits';
import type { Separators } from '@/domain/numbers/format-options';
import type { PersistedState } from '@/domain/persisted-state';

type AdditionPlan = {
  title: string;
  message: string;
  /** Null if there is nothing to add, or adding is rejected. */
  nextState: PersistedState | null;
  /** True if adding and replacing give the same result. */
  isRestore: boolean;
};

/** Returns the result of adding `backup` to `state`, with its user-facing description. */
export function planAddition(
  state: PersistedState,
  backup: PersistedState,
  separators: Separators,
): AdditionPlan {
  const result = mergeBackup(state, backup);
  if (result.status === 'limit-exceeded') {
    return {
      title: 'Too much to add',
      message: `Units holds up to ${describeLimit(result.recordKind, separators)}. Delete some first, or replace everything.`,
      nextState: null,
      isRestore: false,
    };
  }
  if (result.status === 'restored') {
    return {
      title: 'Ready to restore',
      message: 'Your dashboards, readings and settings will come back just as they were.',
      nextState: result.state,
      isRestore: true,
    };
  }
  const addedText = describeAddedRecords(state, result.state, separators);
  if (addedText === '') {
    return {
      title: 'Nothing new',
      message: 'This phone already has every dashboard, card, tracker and reading in this backup.',
      nextState: null,
      isRestore: false,
    };
  }
  return {
    title: 'Ready to add',
    message: `This adds ${addedText}. What is on this phone stays as it is.`,
    nextState: result.state,
    isRestore: false,
  };
}
