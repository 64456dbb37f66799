import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';

import { ActionRow } from '@/components/list/action-row';
import { ExportRows } from '@/components/list/export-rows';
import { ListSection } from '@/components/list/list-section';
import { showToast } from '@/components/toast/show-toast';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useRawDataExport } from '@/hooks/use-raw-data-export';
import { listArchiveKeys } from '@/persistence/raw-data';
import { isArchiveKey } from '@/persistence/storage-keys';
import { useServices } from '@/services/use-services';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { useAppDispatch } from '@/store/store-hooks';

function showStorageError(): void {
  showToast({ message: 'Couldn’t reach this phone’s storage', isError: true });
}

/** Offers the values that recovery has archived. Renders nothing if there are none. */
export function ArchiveSection(): ReactElement | null {
  const { storage, dialogs } = useServices();
  const dispatch = useAppDispatch();
  const { runTask } = useExclusiveTask();
  const [archiveKeys, setArchiveKeys] = useState<string[]>([]);
  const archiveExport = useRawDataExport(showToast, isArchiveKey);

  useEffect(() => {
    listArchiveKeys(storage).then((keys) => {
      if (keys.length > 0) {
        setArchiveKeys(keys);
      }
    }, showStorageError);
  }, [storage]);

  async function deleteArchive(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete the raw data?',
      message: 'This deletes the copy set aside during recovery. Your current data stays as it is.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) {
      // Storage takes one write at a time.
      await dispatch(flushPendingWrites());
      await storage.multiRemove(archiveKeys);
      setArchiveKeys([]);
    }
  }

  if (archiveKeys.length === 0) {
    return null;
  }
  return (
    <ListSection title="Set aside during recovery">
      <ExportRows fileLabel="raw data" subtitle="Exactly as it was stored" {...archiveExport} />
      <ActionRow
        icon={Trash}
        title="Delete raw data"
        variant="danger"
        onPress={() => runTask(() => deleteArchive().catch(showStorageError))}
      />
    </ListSection>
  );
}
