import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ActionRow } from './action-row';
import { ListSeparator } from './list-separator';

type ExportRowsProps = {
  /** Completes "Export …": "a backup". */
  fileLabel: string;
  subtitle: string;
  onShare: () => void;
  /** Adds a row that saves the file to a directory. */
  onSave?: () => void;
};

/** The rows of a `ListSection` that export one file. */
export function ExportRows({
  fileLabel,
  subtitle,
  onShare,
  onSave,
}: ExportRowsProps): ReactElement {
  return (
    <>
      <ActionRow icon={Share} title={`Export ${fileLabel}`} subtitle={subtitle} onPress={onShare} />
      {onSave && (
        <>
          <ListSeparator />
          <ActionRow icon={FolderDown} title={`Save ${fileLabel} to a folder`} onPress={onSave} />
        </>
      )}
    </>
  );
}
