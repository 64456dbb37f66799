import type { ReactElement } from 'react';

import { ListSection } from '@/components/list/list-section';
import { interpretQuery } from '@/domain/query/interpret-query';
import { useLocale } from '@/hooks/use-locale';

import { PrimaryResult } from './primary-result';
import { QueryErrorView } from './query-error-view';
import { ResultRow } from './result-row';

type QueryResultsProps = { query: string; onChangeQuery: (query: string) => void };

export function QueryResults({ query, onChangeQuery }: QueryResultsProps): ReactElement {
  const interpretation = interpretQuery(query, useLocale());
  if (interpretation.status === 'error') {
    return (
      <QueryErrorView query={query} error={interpretation.error} onChangeQuery={onChangeQuery} />
    );
  }
  const [bestMatch, ...otherMatches] = interpretation.matches;
  const otherSourceMatches = otherMatches.filter((match) => match.source !== bestMatch?.source);
  const otherTargetMatches = otherMatches.filter((match) => match.source === bestMatch?.source);
  return (
    <>
      {bestMatch && <PrimaryResult match={bestMatch} assumedName={interpretation.assumedName} />}
      {otherSourceMatches.length > 0 && (
        <ListSection title="Or did you mean">
          {otherSourceMatches.map((match) => (
            <ResultRow key={match.source.unitId} match={match} caption="source" />
          ))}
        </ListSection>
      )}
      {otherTargetMatches.length > 0 && (
        <ListSection title="In other units">
          {otherTargetMatches.map((match) => (
            <ResultRow key={match.toUnitId} match={match} caption="target" />
          ))}
        </ListSection>
      )}
    </>
  );
}
