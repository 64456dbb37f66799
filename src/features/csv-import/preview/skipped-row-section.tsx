import type { ReactElement } from 'react';

import { ListRow } from '@/components/list/list-row';
import { ListSection } from '@/components/list/list-section';
import { Text } from '@/components/text';
import type { SkippedRow } from '@/domain/csv/csv-types';
import { formatCount } from '@/domain/numbers/format-count';
import { useLocale } from '@/hooks/use-locale';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';

import { summarizeSkippedRows } from './summarize-skipped-rows';

type SkippedRowSectionProps = { title: string; skippedRows: readonly SkippedRow[] };

export function SkippedRowSection({
  title,
  skippedRows,
}: SkippedRowSectionProps): ReactElement | null {
  const locale = useLocale();
  if (skippedRows.length === 0) {
    return null;
  }
  return (
    <ListSection title={title}>
      {summarizeSkippedRows(skippedRows).map(({ reasonText, lineText, rowCount }) => (
        <ListRow
          key={reasonText}
          accessible
          aria-label={`${reasonText}: ${lineText}`}
          title={reasonText}
          subtitle={lineText}
          trailing={
            <Text
              variant="control"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
            >
              {formatCount(rowCount, 'row', locale)}
            </Text>
          }
        />
      ))}
    </ListSection>
  );
}
