import { useState, type ReactElement } from 'react';

import { SheetScreen } from '@/components/sheet/sheet-screen';
import { pickConversion } from '@/domain/converter/conversion';
import type { ConverterCard } from '@/domain/dashboards/card';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { setCardConversion, setCardTitle } from '@/store/cards-slice';
import { useAppDispatch } from '@/store/store-hooks';

import type { ConverterDraft } from './card-draft';
import { ConverterForm } from './converter-form';

export function EditCardSheet({ card }: { card: ConverterCard }): ReactElement {
  const dispatch = useAppDispatch();
  const { closeScreen } = useScreenNavigation();
  const [editedDraft, setEditedDraft] = useState<ConverterDraft | null>(null);
  const allowClosing = useDiscardConfirmation(editedDraft !== null);
  const draft = editedDraft ?? {
    kind: 'converter',
    conversion: pickConversion(card),
    title: card.title,
  };

  function handleSubmit(): void {
    dispatch(setCardConversion({ cardId: card.id, conversion: draft.conversion }));
    dispatch(setCardTitle({ cardId: card.id, title: draft.title.trim() }));
    allowClosing();
    closeScreen();
  }

  return (
    <SheetScreen title="Edit card" onClose={closeScreen}>
      <ConverterForm
        draft={draft}
        submitLabel="Save"
        onChange={setEditedDraft}
        onSubmit={handleSubmit}
      />
    </SheetScreen>
  );
}
