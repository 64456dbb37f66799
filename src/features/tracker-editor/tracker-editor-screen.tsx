import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { TrackerCardView } from '@/components/cards/tracker-card-view';
import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { SheetScreen } from '@/components/sheet/sheet-screen';
import { TrackerForm } from '@/components/tracker-form/tracker-form';
import { useIsShortWindow } from '@/components/use-window-layout';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useTrackerDisplay } from '@/hooks/use-tracker-display';

import { useSaveTracker } from './use-save-tracker';

function TrackerEditor({ display }: { display: TrackerDisplay }): ReactElement {
  const [draft, setDraft] = useState(display.tracker);
  const { closeScreen } = useScreenNavigation();
  const saveTracker = useSaveTracker(!shallowEqual(draft, display.tracker));
  const isShortWindow = useIsShortWindow();

  return (
    <SheetScreen title="Edit tracker" onClose={closeScreen}>
      <TrackerForm
        tracker={draft}
        isNew={false}
        regionCode={display.dateOptions.regionCode}
        header={!isShortWindow && <TrackerCardView {...display} tracker={draft} size="wide" />}
        submitLabel="Save"
        onChange={setDraft}
        onSubmit={saveTracker}
      />
    </SheetScreen>
  );
}

export function TrackerEditorScreen(): ReactElement {
  const { trackerId } = useLocalSearchParams<{ trackerId: string }>();
  const display = useTrackerDisplay(trackerId);
  return display === null ? <DashboardRedirect /> : <TrackerEditor display={display} />;
}
