import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { TrackerForm } from '@/components/tracker-form/tracker-form';
import { getTrackerNameError, normalizeTracker } from '@/domain/trackers/edit-tracker';
import type { Tracker } from '@/domain/trackers/tracker';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useLocale } from '@/hooks/use-locale';

type NewTrackerStepProps = {
  draft: Tracker;
  isEdited: boolean;
  onChange: (draft: Tracker) => void;
  onSubmit: (tracker: Tracker) => void;
};

/** The tracker stays a draft until its readings are imported. */
export function NewTrackerStep({
  draft,
  isEdited,
  onChange,
  onSubmit,
}: NewTrackerStepProps): ReactElement {
  const { regionCode } = useLocale();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameErrorMessage = getTrackerNameError(draft.name);
  useDiscardConfirmation(isEdited);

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
          onChange={onChange}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button label="Continue" onPress={submitDraft} />
      </ActionBar>
    </>
  );
}
