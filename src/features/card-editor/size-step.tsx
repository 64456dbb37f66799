import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { CardSizePicker } from '@/components/cards/card-size-picker';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { SectionLabel } from '@/components/section-label';
import type { CardSize } from '@/domain/dashboards/card';
import { useSingleCall } from '@/hooks/use-single-call';

import type { CardDraft } from './card-draft';
import { ConverterPreview } from './converter-preview';
import { PreviewGrid } from './preview-grid';
import { TrackerPreview } from './tracker-preview';

type SizeStepProps = {
  draft: CardDraft;
  onSubmit: (size: CardSize) => void;
};

export function SizeStep({ draft, onSubmit }: SizeStepProps): ReactElement {
  const [size, setSize] = useState<CardSize>('wide');
  const handleSubmit = useSingleCall(() => onSubmit(size));
  return (
    <>
      <ScreenScrollView hasActionBar>
        <CardSizePicker
          label="Size"
          selectedSize={size}
          color={draft.kind === 'converter' ? draft.conversion.categoryId : draft.tracker.color}
          onSelect={setSize}
        />
        <View>
          <SectionLabel>Preview</SectionLabel>
          <PreviewGrid>
            {draft.kind === 'converter' ? (
              <ConverterPreview draft={draft} size={size} />
            ) : (
              <TrackerPreview tracker={draft.tracker} size={size} />
            )}
          </PreviewGrid>
        </View>
      </ScreenScrollView>
      <ActionBar>
        <Button label="Add card" icon={Plus} onPress={handleSubmit} />
      </ActionBar>
    </>
  );
}
