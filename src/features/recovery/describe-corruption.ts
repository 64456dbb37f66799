import { RECORD_KINDS } from '@/domain/backup/record-counts';
import { joinPhrases } from '@/domain/join-phrases';
import { formatCount } from '@/domain/numbers/format-count';
import type { Separators } from '@/domain/numbers/format-options';
import type { ValidationIssue } from '@/persistence/validation/validation-issue';

function describeTrackers(issues: readonly ValidationIssue[], separators: Separators): string {
  const unreadableCount = issues.filter(({ cause }) => cause === 'unreadable').length;
  if (unreadableCount === 0) {
    return 'some tracker settings';
  }
  const countText = formatCount(unreadableCount, 'tracker', separators);
  return `${countText} with ${unreadableCount === 1 ? 'its' : 'their'} readings`;
}

function describeRecords(
  kind: ValidationIssue['recordKind'],
  issues: readonly ValidationIssue[],
  separators: Separators,
): string {
  if (kind === 'settings') {
    return 'your settings';
  }
  if (issues.some(({ cause }) => cause === 'missing-list')) {
    return kind === 'reading' ? 'some readings' : `your ${kind}s`;
  }
  return kind === 'tracker'
    ? describeTrackers(issues, separators)
    : formatCount(issues.length, kind, separators);
}

/** Names what is lost: "1 reading", or "2 cards and 1 tracker with its readings". */
export function describeCorruption(
  issues: readonly ValidationIssue[],
  separators: Separators,
): string {
  const phrases = (['settings', ...RECORD_KINDS] as const).flatMap((kind) => {
    const kindIssues = issues.filter(({ recordKind }) => recordKind === kind);
    return kindIssues.length === 0 ? [] : describeRecords(kind, kindIssues, separators);
  });
  return joinPhrases(phrases);
}
