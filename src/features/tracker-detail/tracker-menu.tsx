import Download from 'lucide-react-native/icons/download';
import FileInput from 'lucide-react-native/icons/file-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { BottomSheet } from '@/components/sheet/bottom-sheet';
import { MenuList, type MenuItem } from '@/components/sheet/menu-list';
import { showToast, type ToastContent } from '@/components/toast/show-toast';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { useCsvExport } from '@/hooks/use-csv-export';

import { useDeleteTracker } from './use-delete-tracker';
import { useTrackerNavigation } from './use-tracker-navigation';

type TrackerMenuProps = { display: TrackerDisplay; onClose: () => void };

async function runExport(exportCsv: () => Promise<ToastContent | null>): Promise<void> {
  const toastContent = await exportCsv();
  if (toastContent !== null) {
    showToast(toastContent);
  }
}

export function TrackerMenu({ display, onClose }: TrackerMenuProps): ReactElement {
  const { tracker, readings } = display;
  const { openTrackerEditor, openGoalEditor, openCsvImport } = useTrackerNavigation(tracker.id);
  const { shareCsv, saveCsv, canSaveCsv } = useCsvExport(tracker.id);
  const requestDeletion = useDeleteTracker(display);

  const goalLabel = tracker.goalValueBase === null ? 'Set goal' : 'Edit goal';
  const items: MenuItem[] = [
    { label: 'Edit tracker', icon: Pencil, onSelect: openTrackerEditor },
    { label: goalLabel, icon: Target, onSelect: openGoalEditor },
    { label: 'Import CSV', icon: FileInput, onSelect: openCsvImport },
  ];
  if (readings.length > 0) {
    items.push({ label: 'Export CSV', icon: Share, onSelect: () => runExport(shareCsv) });
  }
  if (readings.length > 0 && canSaveCsv) {
    items.push({
      label: 'Save CSV to a folder',
      icon: Download,
      onSelect: () => runExport(saveCsv),
    });
  }
  items.push({
    label: 'Delete tracker',
    icon: Trash,
    onSelect: requestDeletion,
    isDestructive: true,
  });

  return (
    <BottomSheet title={tracker.name} onClose={onClose}>
      {(closeSheet) => (
        <ScreenScrollView>
          <MenuList items={items} closeSheet={closeSheet} />
        </ScreenScrollView>
      )}
    </BottomSheet>
  );
}
