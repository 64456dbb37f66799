import Eraser from 'lucide-react-native/icons/eraser';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ActionRow } from '@/components/list/action-row';
import { ExportRows } from '@/components/list/export-rows';
import { ListSection } from '@/components/list/list-section';
import { RecordCountGrid } from '@/components/record-count-grid';
import { showToast } from '@/components/toast/show-toast';
import { countRecords } from '@/domain/backup/record-counts';
import { isInitialState } from '@/domain/persisted-state';
import { useLocale } from '@/hooks/use-locale';
import { useRawDataExport } from '@/hooks/use-raw-data-export';
import type { LoadFailure } from '@/persistence/load-state';

import { describeCorruption } from './describe-corruption';
import { RecoveryLayout } from './recovery-layout';
import { useRecoveryActions } from './use-recovery-actions';

type RecoveryScreenProps = { failure: LoadFailure; loadData: () => Promise<boolean> };

export function RecoveryScreen({ failure, loadData }: RecoveryScreenProps): ReactElement {
  const locale = useLocale();
  const { retryLoading, continueWithValidData, resetData } = useRecoveryActions(loadData);
  const rawDataExport = useRawDataExport(showToast);

  const retryButton = <Button label="Try again" onPress={retryLoading} />;
  const exportRows = (
    <ExportRows fileLabel="raw data" subtitle="Everything, exactly as stored" {...rawDataExport} />
  );
  const resetRow = (
    <ActionRow icon={Eraser} title="Start fresh" variant="danger" onPress={resetData} />
  );

  if (failure.status === 'newer-version') {
    return (
      <RecoveryLayout
        title="Update Units"
        message="Your data was saved by a newer version of Units. It hasn’t been touched: update the app to open it."
        primaryButton={retryButton}
      >
        <ListSection>{exportRows}</ListSection>
      </RecoveryLayout>
    );
  }

  if (failure.status === 'unavailable' || isInitialState(failure.validState)) {
    return (
      <RecoveryLayout
        title="Can’t read your data"
        message="Nothing has been changed. If trying again doesn’t help, you can export the raw data and then start fresh."
        primaryButton={retryButton}
      >
        <ListSection>
          {exportRows}
          {resetRow}
        </ListSection>
      </RecoveryLayout>
    );
  }

  const corruptionText = describeCorruption([...failure.issuesByKey.values()].flat(), locale);
  return (
    <RecoveryLayout
      isCompact
      title="Some data is damaged"
      message={`Units can’t open ${corruptionText}. You can continue with the rest; the damaged data is set aside.`}
      primaryButton={<Button label="Continue" onPress={() => continueWithValidData(failure)} />}
    >
      <ListSection title="Still intact">
        <RecordCountGrid counts={countRecords(failure.validState)} separators={locale} />
      </ListSection>
      <ListSection>
        {exportRows}
        <ActionRow icon={RotateCw} title="Try again" onPress={retryLoading} />
        {resetRow}
      </ListSection>
    </RecoveryLayout>
  );
}
