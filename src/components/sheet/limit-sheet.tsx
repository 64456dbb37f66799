import type { ReactElement } from 'react';

import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { EmptyDashboardIllustration } from '../illustrations/empty-dashboard-illustration';
import { ActionBar } from '../screen/action-bar';
import { ScreenScrollView } from '../screen/screen-scroll-view';
import { SheetScreen } from './sheet-screen';

type LimitSheetProps = { title: string; heading: string; message: string; onClose: () => void };

/** Shown instead of a form whose result would exceed a limit. */
export function LimitSheet({ title, heading, message, onClose }: LimitSheetProps): ReactElement {
  return (
    <SheetScreen title={title} onClose={onClose}>
      <ScreenScrollView hasActionBar>
        <EmptyState
          illustration={<EmptyDashboardIllustration width={220} />}
          title={heading}
          message={message}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button label="OK" onPress={onClose} />
      </ActionBar>
    </SheetScreen>
  );
}
