import { useState } from 'react';

import { createDefaultConversion } from '@/domain/converter/conversion';
import { createTrackerDraft, getDefaultTrackerName } from '@/domain/trackers/create-tracker';
import type { Tracker } from '@/domain/trackers/tracker';
import type { CategoryId } from '@/domain/units/category-id';
import { useLocale } from '@/hooks/use-locale';

import type { ConverterDraft } from './card-draft';

type NewCardDrafts = {
  converterDraft: ConverterDraft;
  setConverterDraft: (draft: ConverterDraft) => void;
  /** A different category starts with its default units. */
  setCategory: (categoryId: CategoryId) => void;
  newTracker: Tracker;
  setNewTracker: (tracker: Tracker) => void;
  hasTypedText: boolean;
};

/** Holds both forms' input, so that going back a step or changing the tab loses none of it. */
export function useNewCardDrafts(): NewCardDrafts {
  const { regionCode } = useLocale();
  const [converterDraft, setConverterDraft] = useState<ConverterDraft>(() => ({
    kind: 'converter',
    conversion: createDefaultConversion('length', regionCode),
    title: '',
  }));
  const [newTracker, setNewTracker] = useState(() => createTrackerDraft('weight', regionCode));
  const hasTypedText =
    converterDraft.title !== '' ||
    newTracker.name !== getDefaultTrackerName(newTracker.type) ||
    (newTracker.categoryId === null && newTracker.unitLabel !== '');

  function setCategory(categoryId: CategoryId): void {
    if (categoryId !== converterDraft.conversion.categoryId) {
      const conversion = createDefaultConversion(categoryId, regionCode);
      setConverterDraft({ ...converterDraft, conversion });
    }
  }

  return {
    converterDraft,
    setConverterDraft,
    setCategory,
    newTracker,
    setNewTracker,
    hasTypedText,
  };
}
