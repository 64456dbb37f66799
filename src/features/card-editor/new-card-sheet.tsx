import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/segmented-control';
import { SheetScreen } from '@/components/sheet/sheet-screen';
import { TrackerForm } from '@/components/tracker-form/tracker-form';
import type { Card, CardSize } from '@/domain/dashboards/card';
import type { Tracker } from '@/domain/trackers/tracker';
import type { CategoryId } from '@/domain/units/category-id';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useInitialSelection } from '@/hooks/use-initial-selection';
import { useLocale } from '@/hooks/use-locale';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useAppDispatch } from '@/store/store-hooks';
import { selectTrackers } from '@/store/trackers-slice';

import { saveCardDraft, type CardDraft } from './card-draft';
import { CategoryStep } from './category-step';
import { ConverterForm } from './converter-form';
import { SizeStep } from './size-step';
import { TrackerStep } from './tracker-step';
import { useNewCardDrafts } from './use-new-card-drafts';

type Step = { previousStep?: Step } & (
  { name: 'category' | 'units' | 'tracker' | 'new-tracker' } | { name: 'size'; draft: CardDraft }
);

type NewCardSheetProps = { dashboardId: string; initialKind: Card['kind'] };

const KIND_OPTIONS = [
  { value: 'converter', label: 'Converter' },
  { value: 'tracker', label: 'Tracker' },
] as const;

export function NewCardSheet({ dashboardId, initialKind }: NewCardSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { regionCode } = useLocale();
  const { closeScreen } = useScreenNavigation();
  const hasTrackers = useInitialSelection((state) => selectTrackers(state).length > 0);
  const firstSteps: Record<Card['kind'], Step> = {
    converter: { name: 'category' },
    tracker: { name: hasTrackers ? 'tracker' : 'new-tracker' },
  };
  const [step, setStep] = useState(firstSteps[initialKind]);
  const {
    converterDraft,
    setConverterDraft,
    setCategory,
    newTracker,
    setNewTracker,
    hasTypedText,
  } = useNewCardDrafts();
  const allowClosing = useDiscardConfirmation(hasTypedText);
  const { previousStep } = step;

  function openStep(nextStep: Step): void {
    setStep({ ...nextStep, previousStep: step });
  }

  function handleCategoryChosen(categoryId: CategoryId): void {
    setCategory(categoryId);
    openStep({ name: 'units' });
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
    <SegmentedControl<Card['kind']>
      label="Kind of card"
      options={KIND_OPTIONS}
      selectedValue={step.name === 'category' ? 'converter' : 'tracker'}
      onChange={(kind) => setStep(firstSteps[kind])}
    />
  );
  return (
    <SheetScreen
      title={step.name === 'new-tracker' && hasTrackers ? 'New tracker' : 'New card'}
      onBack={previousStep && (() => setStep(previousStep))}
      onClose={closeScreen}
    >
      {step.name === 'category' && (
        <CategoryStep header={kindControl} onSelect={handleCategoryChosen} />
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
        <TrackerForm
          isNew
          regionCode={regionCode}
          submitLabel="Choose size"
          header={!hasTrackers && kindControl}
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
