import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryIllustration } from '@/components/illustrations/category-illustration';
import { NoMatchIllustration } from '@/components/illustrations/no-match-illustration';
import { Surface } from '@/components/surface';
import { Text } from '@/components/text';
import { useIsLargeText } from '@/components/use-window-layout';
import type { QueryError } from '@/domain/query/diagnose-query';
import type { QueryLocale } from '@/domain/query/match-query';
import type { CategoryId } from '@/domain/units/category-id';
import { useDelayedAnnouncement } from '@/hooks/use-delayed-announcement';
import { useLocale } from '@/hooks/use-locale';
import { CARD_PADDING } from '@/theme/metrics';

import { describeQueryError } from './describe-query-error';
import { SuggestionChips } from './suggestion-chips';
import {
  listExamples,
  listIngredientSuggestions,
  listUnitSuggestions,
  type Suggestion,
} from './suggestions';

type QueryErrorViewProps = {
  query: string;
  error: QueryError;
  onChangeQuery: (query: string) => void;
};

const ILLUSTRATED_CATEGORY_IDS: Partial<Record<QueryError['reason'], CategoryId>> = {
  'missing-ingredient': 'volume',
  'below-absolute-zero': 'temperature',
};

function getSuggestionGroup(
  query: string,
  { reason }: QueryError,
  locale: QueryLocale,
): { title: string; suggestions: Suggestion[] } {
  if (reason === 'missing-unit') {
    return { title: 'Add a unit', suggestions: listUnitSuggestions(query) };
  }
  if (reason === 'missing-ingredient') {
    return {
      title: 'Add an ingredient',
      suggestions: listIngredientSuggestions(query, locale.regionCode),
    };
  }
  return { title: 'Try', suggestions: listExamples(locale.decimalSeparator) };
}

function ErrorIllustration({ reason }: Pick<QueryError, 'reason'>): ReactElement {
  const categoryId = ILLUSTRATED_CATEGORY_IDS[reason];
  return categoryId === undefined ? (
    <NoMatchIllustration width={76} />
  ) : (
    <CategoryIllustration categoryId={categoryId} size={60} />
  );
}

export function QueryErrorView({ query, error, onChangeQuery }: QueryErrorViewProps): ReactElement {
  const locale = useLocale();
  const isLargeText = useIsLargeText();
  const description = describeQueryError(error, locale);
  const suggestionGroup = getSuggestionGroup(query, error, locale);
  useDelayedAnnouncement(
    description === null ? suggestionGroup.title : `${description.title}: ${description.message}`,
  );

  return (
    <>
      {description !== null && (
        <Surface accessible style={styles.card}>
          <View style={styles.texts}>
            <Text variant="heading">{description.title}</Text>
            <Text color="textMuted" style={styles.message}>
              {description.message}
            </Text>
          </View>
          {!isLargeText && <ErrorIllustration reason={error.reason} />}
        </Surface>
      )}
      <SuggestionChips {...suggestionGroup} onChangeQuery={onChangeQuery} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: CARD_PADDING,
    marginBottom: -6,
  },
  texts: { flex: 1, gap: 4 },
  message: { fontSize: 14, lineHeight: 20 },
});
