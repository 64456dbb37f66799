import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/list/action-row';
import { ExportRows } from '@/components/list/export-rows';
import { ListSection } from '@/components/list/list-section';
import { showToast } from '@/components/toast/show-toast';
import { useBackupExport } from '@/hooks/use-backup-export';
import { useImportUndo } from '@/hooks/use-import-undo';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { selectStateBeforeImport } from '@/store/import-undo-slice';
import { useAppSelector } from '@/store/store-hooks';

export function BackupSection(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const backupExport = useBackupExport(showToast);
  const undoImport = useImportUndo(showToast);
  const canUndoImport = useAppSelector((state) => selectStateBeforeImport(state) !== null);

  return (
    <ListSection title="Backup">
      <ExportRows fileLabel="a backup" subtitle="All your data in one file" {...backupExport} />
      <ActionRow
        icon={ArchiveRestore}
        title="Import a backup"
        subtitle="From this phone or another"
        variant="link"
        onPress={() => openScreen('/backup-import')}
      />
      {canUndoImport && (
        <ActionRow
          icon={Undo2}
          title="Undo import"
          subtitle="Until you next change something"
          onPress={undoImport}
        />
      )}
    </ListSection>
  );
}
