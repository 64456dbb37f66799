import type { ReactElement, ReactNode } from 'react';

import { SheetScreen } from '@/components/sheet/sheet-screen';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { ProgressStep } from './progress-step';

type ImportSheetProps = {
  /** Unless null, a progress indicator replaces `children`. */
  progressLabel: string | null;
  onBack?: () => void;
  children?: ReactNode;
};

export function ImportSheet({ progressLabel, onBack, children }: ImportSheetProps): ReactElement {
  const { closeScreen } = useScreenNavigation();
  return (
    <SheetScreen title="Import CSV" onClose={closeScreen} onBack={onBack}>
      {progressLabel === null ? children : <ProgressStep label={progressLabel} />}
    </SheetScreen>
  );
}
