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
  const otherMeanings = otherMatches.filter((match) => match.source !== bestMatch?.source);
  const otherTargets = otherMatches.filter((match) => match.source === bestMatch?.source);
  return (
    <>
      {bestMatch && <PrimaryResult match={bestMatch} assumedName={interpretation.assumedName} />}
      {otherMeanings.length > 0 && (
        <ListSection title="Or did you mean">
          {otherMeanings.map((match) => (
            <ResultRow key={match.source.unitId} match={match} caption="source" />
          ))}
        </ListSection>
      )}
      {otherTargets.length > 0 && (
        <ListSection title="In other units">
          {otherTargets.map((match) => (
            <ResultRow key={match.toUnitId} match={match} caption="target" />
          ))}
        </ListSection>
      )}
    </>
  );
}
