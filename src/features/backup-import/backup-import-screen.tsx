import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { SheetScreen } from '@/components/sheet/sheet-screen';
import { Text } from '@/components/text';
import { useLocale } from '@/hooks/use-locale';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { BackupPreview } from './backup-preview';
import { describeFileError } from './describe-file-error';
import { ImportMessage } from './import-message';
import { useBackupFile } from './use-backup-file';

const TITLE = 'Import a backup';

export function BackupImportScreen(): ReactElement {
  const { closeScreen } = useScreenNavigation();
  const locale = useLocale();
  const { result, isReading, chooseFile } = useBackupFile();

  if (result?.status === 'ok') {
    return (
      <SheetScreen title={TITLE} onClose={closeScreen}>
        <BackupPreview
          fileName={result.fileName}
          backup={result.backup}
          onChooseFile={chooseFile}
        />
      </SheetScreen>
    );
  }

  const buttonLabel = result === null ? 'Choose file' : 'Choose another file';
  return (
    <SheetScreen title={TITLE} onClose={closeScreen}>
      <ScreenScrollView hasActionBar>
        {result === null ? (
          <ImportMessage
            title="Bring your data back"
            message="Choose a backup exported from Units on this phone or another. You’ll see what it holds before anything changes."
          />
        ) : (
          <ImportMessage {...describeFileError(result, locale)} isError>
            <Text variant="label" color="textMuted" style={styles.footnote}>
              Nothing was changed
            </Text>
          </ImportMessage>
        )}
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={isReading ? 'Opening…' : buttonLabel}
          isDisabled={isReading}
          onPress={chooseFile}
        />
      </ActionBar>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  footnote: { textAlign: 'center' },
});
