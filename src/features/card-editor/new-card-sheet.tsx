import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/segmented-control';
import { SheetScreen } from '@/components/sheet/sheet-screen';
import type { CardSize } from '@/domain/dashboards/card';
import type { Tracker } from '@/domain/trackers/tracker';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useAppDispatch } from '@/store/store-hooks';

import { saveCardDraft, type CardDraft } from './card-draft';
import { CategoryStep } from './category-step';
import { ConverterForm } from './converter-form';
import { NewTrackerStep } from './new-tracker-step';
import { SizeStep } from './size-step';
import { TrackerStep } from './tracker-step';
import { useNewCardDrafts } from './use-new-card-drafts';

type Step = { previousStep?: Step } & (
  { name: 'category' | 'units' | 'tracker' | 'new-tracker' } | { name: 'size'; draft: CardDraft }
);

const KIND_OPTIONS = [
  { value: 'category', label: 'Converter' },
  { value: 'tracker', label: 'Tracker' },
] as const;

export function NewCardSheet({ dashboardId }: { dashboardId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { closeScreen } = useScreenNavigation();
  const [step, setStep] = useState<Step>({ name: 'category' });
  const { converterDraft, setConverterDraft, newTracker, setNewTracker, hasTypedText } =
    useNewCardDrafts();
  const allowClosing = useDiscardConfirmation(hasTypedText);
  const { previousStep } = step;

  function openStep(nextStep: Step): void {
    setStep({ ...nextStep, previousStep: step });
  }

  function handleTrackerChosen(tracker: Tracker): void {
    openStep({ name: 'size', draft: { kind: 'tracker', tracker } });
  }

  function handleSubmit(draft: CardDraft, size: CardSize): void {
    dispatch(saveCardDraft(draft, dashboardId, size));
    allowClosing();
    closeScreen();
  }

  const kindControl = (
    <SegmentedControl<'category' | 'tracker'>
      label="Kind of card"
      options={KIND_OPTIONS}
      selectedValue={step.name === 'tracker' ? 'tracker' : 'category'}
      onChange={(name) => setStep({ name })}
    />
  );
  return (
    <SheetScreen
      title={step.name === 'new-tracker' ? 'New tracker' : 'New card'}
      onBack={previousStep && (() => setStep(previousStep))}
      onClose={closeScreen}
    >
      {step.name === 'category' && (
        <CategoryStep
          header={kindControl}
          conversion={converterDraft.conversion}
          onChange={(conversion) => setConverterDraft({ ...converterDraft, conversion })}
          onSubmit={() => openStep({ name: 'units' })}
        />
      )}
      {step.name === 'units' && (
        <ConverterForm
          draft={converterDraft}
          submitLabel="Choose size"
          onChange={setConverterDraft}
          onSubmit={() => openStep({ name: 'size', draft: converterDraft })}
        />
      )}
      {step.name === 'tracker' && (
        <TrackerStep
          header={kindControl}
          onSelect={handleTrackerChosen}
          onCreate={() => openStep({ name: 'new-tracker' })}
        />
      )}
      {step.name === 'new-tracker' && (
        <NewTrackerStep
          tracker={newTracker}
          onChange={setNewTracker}
          onSubmit={handleTrackerChosen}
        />
      )}
      {step.name === 'size' && (
        <SizeStep draft={step.draft} onSubmit={(size) => handleSubmit(step.draft, size)} />
      )}
    </SheetScreen>
  );
}
