import type { ReactElement } from 'react';

import { TrackerForm } from '@/components/tracker-form/tracker-form';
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
  useDiscardConfirmation(isEdited);

  return (
    <TrackerForm
      isNew
      tracker={draft}
      regionCode={regionCode}
      submitLabel="Continue"
      onChange={onChange}
      onSubmit={onSubmit}
    />
  );
}
