import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ExportRows } from '@/components/list/export-rows';
import { ListSection } from '@/components/list/list-section';
import { showToast } from '@/components/toast/show-toast';
import { useBackupExport } from '@/hooks/use-backup-export';
import { selectHasSaveFailed } from '@/store/save-status-slice';
import { useAppSelector } from '@/store/store-hooks';

import { RecoveryLayout } from './recovery-layout';

export function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const backupExport = useBackupExport(showToast);
  const dataStatusText = useAppSelector(selectHasSaveFailed)
    ? 'Your latest changes aren’t saved yet, so export a backup now.'
    : 'Your dashboards and readings are safe.';
  return (
    <RecoveryLayout
      title="Unexpected error"
      message={`Units couldn’t show that screen. ${dataStatusText}`}
      primaryButton={<Button label="Try again" onPress={onRetry} />}
    >
      <ListSection>
        <ExportRows fileLabel="a backup" subtitle="All your data in one file" {...backupExport} />
      </ListSection>
    </RecoveryLayout>
  );
}
