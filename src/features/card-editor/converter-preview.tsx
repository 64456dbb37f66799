import type { ReactElement } from 'react';

import { ConverterCardView } from '@/components/cards/converter-card-view';
import type { CardSize } from '@/domain/dashboards/card';
import { useLocale } from '@/hooks/use-locale';
import { useNumberFormat } from '@/hooks/use-number-format';

import type { ConverterDraft } from './card-draft';

type ConverterPreviewProps = { draft: ConverterDraft; size: CardSize };

export function ConverterPreview({ draft, size }: ConverterPreviewProps): ReactElement {
  return (
    <ConverterCardView
      size={size}
      conversion={draft.conversion}
      title={draft.title.trim()}
      formatOptions={useNumberFormat()}
      regionCode={useLocale().regionCode}
    />
  );
}
