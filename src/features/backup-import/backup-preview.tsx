import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list/list-row';
import { ListSection } from '@/components/list/list-section';
import { RecordCountGrid } from '@/components/record-count-grid';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { countRecords } from '@/domain/backup/record-counts';
import { formatClockTime, formatInlineDate } from '@/domain/trackers/format-date';
import { createReadingTime, getReadingDay } from '@/domain/trackers/local-time';
import { useDateOptions } from '@/hooks/use-date-options';
import { useLocale } from '@/hooks/use-locale';
import type { Backup } from '@/persistence/parse-backup';
import { selectPersistedState } from '@/store/select-persisted-state';
import { useAppStore } from '@/store/store-hooks';

import { ImportMessage } from './import-message';
import { planAddition } from './plan-addition';
import { useBackupImport } from './use-backup-import';

type BackupPreviewProps = { fileName: string; backup: Backup; onChooseFile: () => void };

export function BackupPreview({
  fileName,
  backup,
  onChooseFile,
}: BackupPreviewProps): ReactElement {
  const store = useAppStore();
  const locale = useLocale();
  const dateOptions = useDateOptions();
  // Only the import can change data while this sheet is open, and it must not change the preview.
  const { title, message, nextState, isRestore } = useMemo(
    () => planAddition(selectPersistedState(store.getState()), backup.state, locale),
    [store, backup, locale],
  );
  const { applyImport, confirmReplacement } = useBackupImport(isRestore);
  const exportTime = createReadingTime(new Date(backup.exportedAt));
  const dateText = formatInlineDate(getReadingDay(exportTime), dateOptions);

  return (
    <>
      <ScreenScrollView hasActionBar>
        <ImportMessage title={title} message={message} isCompact />
        <ListSection>
          <ListRow
            title={`Exported ${dateText}, ${formatClockTime(exportTime, dateOptions)}`}
            subtitle={fileName}
            leading={<Icon icon={FileText} color="accent" />}
          />
          <RecordCountGrid counts={countRecords(backup.state)} separators={locale} />
        </ListSection>
      </ScreenScrollView>
      <ActionBar>
        {nextState === null ? (
          <Button label="Choose another file" onPress={onChooseFile} />
        ) : (
          <Button
            label={isRestore ? 'Restore backup' : 'Add to this phone'}
            onPress={() => applyImport(nextState)}
          />
        )}
        {!isRestore && (
          <Button
            variant="danger"
            label="Replace everything"
            onPress={() => confirmReplacement(backup.state)}
          />
        )}
      </ActionBar>
    </>
  );
}
