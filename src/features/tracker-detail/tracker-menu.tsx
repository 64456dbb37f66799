import FileInput from 'lucide-react-native/icons/file-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/list/action-row';
import { ExportRows } from '@/components/list/export-rows';
import { ListSection } from '@/components/list/list-section';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { BottomSheet } from '@/components/sheet/bottom-sheet';
import { showToast } from '@/components/toast/show-toast';
import { formatCount } from '@/domain/numbers/format-count';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { useCsvExport } from '@/hooks/use-csv-export';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useTrackerDeletion } from '@/hooks/use-tracker-deletion';

import { useTrackerCard } from './use-tracker-card';
import { useTrackerNavigation } from './use-tracker-navigation';

type TrackerMenuProps = { display: TrackerDisplay; onClose: () => void };

export function TrackerMenu({ display, onClose }: TrackerMenuProps): ReactElement {
  const { tracker, readings } = display;
  const { openTrackerEditor, openGoalEditor, openCsvImport } = useTrackerNavigation(tracker.id);
  const { onShare, onSave } = useCsvExport(display, showToast);
  const { dashboardName, hasCard, addTrackerCard } = useTrackerCard(tracker.id);
  const { closeScreen } = useScreenNavigation();
  // Closing first returns to the previous screen; a missing tracker redirects to the dashboard.
  const requestDeletion = useTrackerDeletion(tracker, showToast, closeScreen);

  return (
    <BottomSheet title={tracker.name} onClose={onClose}>
      {(closeSheet) => (
        <ScreenScrollView>
          <ListSection>
            {!hasCard && (
              <ActionRow
                icon={Plus}
                title="Add card"
                subtitle={`To ${dashboardName}`}
                onPress={() => closeSheet(addTrackerCard)}
              />
            )}
            <ActionRow
              icon={Pencil}
              title="Edit tracker"
              onPress={() => closeSheet(openTrackerEditor)}
            />
            <ActionRow
              icon={Target}
              title={tracker.goalValueBase === null ? 'Set a goal' : 'Edit goal'}
              onPress={() => closeSheet(openGoalEditor)}
            />
            <ActionRow
              icon={FileInput}
              title="Import CSV"
              subtitle="From another app or a spreadsheet"
              onPress={() => closeSheet(openCsvImport)}
            />
            {readings.length > 0 && (
              <ExportRows
                fileLabel="CSV"
                subtitle={formatCount(readings.length, 'reading', display.formatOptions)}
                onShare={() => closeSheet(onShare)}
                onSave={onSave ? () => closeSheet(onSave) : undefined}
              />
            )}
            <ActionRow
              icon={Trash}
              title="Delete tracker"
              variant="danger"
              onPress={() => closeSheet(requestDeletion)}
            />
          </ListSection>
        </ScreenScrollView>
      )}
    </BottomSheet>
  );
}
