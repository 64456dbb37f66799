import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/button';
import { TrackerCardView } from '@/components/cards/tracker-card-view';
import { ActionBar } from '@/components/screen/action-bar';
import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { SheetScreen } from '@/components/sheet/sheet-screen';
import { TrackerForm } from '@/components/tracker-form/tracker-form';
import { useIsShortWindow } from '@/components/use-window-layout';
import { getTrackerNameError, normalizeTracker } from '@/domain/trackers/edit-tracker';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useTrackerDisplay } from '@/hooks/use-tracker-display';

import { useSaveTracker } from './use-save-tracker';

function TrackerEditor({ display }: { display: TrackerDisplay }): ReactElement {
  const [draft, setDraft] = useState(display.tracker);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { closeScreen } = useScreenNavigation();
  const saveTracker = useSaveTracker(!shallowEqual(draft, display.tracker));
  const isShortWindow = useIsShortWindow();
  const nameErrorMessage = getTrackerNameError(draft.name);

  function handleSave(): void {
    setIsSubmitted(true);
    if (nameErrorMessage === null) {
      saveTracker(normalizeTracker(draft));
    }
  }

  return (
    <SheetScreen title="Edit tracker" onClose={closeScreen}>
      <ScreenScrollView hasActionBar>
        {!isShortWindow && <TrackerCardView {...display} tracker={draft} size="wide" />}
        <TrackerForm
          tracker={draft}
          isNew={false}
          regionCode={display.dateOptions.regionCode}
          nameErrorMessage={isSubmitted ? nameErrorMessage : null}
          onChange={setDraft}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button label="Save" onPress={handleSave} />
      </ActionBar>
    </SheetScreen>
  );
}

export function TrackerEditorScreen(): ReactElement {
  const { trackerId } = useLocalSearchParams<{ trackerId: string }>();
  const display = useTrackerDisplay(trackerId);
  return display === null ? <DashboardRedirect /> : <TrackerEditor display={display} />;
}
