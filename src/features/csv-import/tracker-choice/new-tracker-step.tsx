import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { TrackerForm } from '@/components/tracker-form/tracker-form';
import { getTrackerNameError, normalizeTracker } from '@/domain/trackers/edit-tracker';
import type { Tracker } from '@/domain/trackers/tracker';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useLocale } from '@/hooks/use-locale';

type NewTrackerStepProps = { initialDraft: Tracker; onSubmit: (draft: Tracker) => void };

/** The tracker stays a draft until its readings are imported. */
export function NewTrackerStep({ initialDraft, onSubmit }: NewTrackerStepProps): ReactElement {
  const { regionCode } = useLocale();
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameErrorMessage = getTrackerNameError(draft.name);
  useDiscardConfirmation(draft !== initialDraft);

  function submitDraft(): void {
    setIsSubmitted(true);
    if (nameErrorMessage === null) {
      onSubmit(normalizeTracker(draft));
    }
  }

  return (
    <>
      <ScreenScrollView hasActionBar>
        <TrackerForm
          isNew
          tracker={draft}
          regionCode={regionCode}
          nameErrorMessage={isSubmitted ? nameErrorMessage : null}
          onChange={setDraft}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button label="Continue" onPress={submitDraft} />
      </ActionBar>
    </>
  );
}
