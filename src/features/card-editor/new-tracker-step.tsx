import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { TrackerForm } from '@/components/tracker-form/tracker-form';
import { getTrackerNameError, normalizeTracker } from '@/domain/trackers/edit-tracker';
import type { Tracker } from '@/domain/trackers/tracker';
import { useLocale } from '@/hooks/use-locale';

type NewTrackerStepProps = {
  header: ReactNode;
  tracker: Tracker;
  onChange: (tracker: Tracker) => void;
  /** Called only with a valid tracker. */
  onSubmit: (tracker: Tracker) => void;
};

export function NewTrackerStep({
  header,
  tracker,
  onChange,
  onSubmit,
}: NewTrackerStepProps): ReactElement {
  const { regionCode } = useLocale();
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const nameError = getTrackerNameError(tracker.name);

  function handleSubmit(): void {
    if (nameError === null) {
      onSubmit(normalizeTracker(tracker));
    } else {
      setIsErrorVisible(true);
    }
  }

  return (
    <>
      <ScreenScrollView hasActionBar>
        {header}
        <TrackerForm
          isNew
          tracker={tracker}
          regionCode={regionCode}
          nameErrorMessage={isErrorVisible ? nameError : null}
          onChange={onChange}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button label="Choose size" onPress={handleSubmit} />
      </ActionBar>
    </>
  );
}
