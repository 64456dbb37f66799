import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { RecoveryIllustration } from '@/components/illustrations/recovery-illustration';
import { ActionBar } from '@/components/screen/action-bar';
import { Screen } from '@/components/screen/screen';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { ToastHost } from '@/components/toast/toast-host';
import { useIsShortWindow } from '@/components/use-window-layout';

type RecoveryLayoutProps = {
  title: string;
  message: string;
  primaryButton: ReactNode;
  /** Shrinks the illustration, to leave room for more rows. */
  isCompact?: boolean;
  children: ReactNode;
};

/** Shown instead of the navigator, so it mounts its own toast host. */
export function RecoveryLayout({
  title,
  message,
  primaryButton,
  isCompact = false,
  children,
}: RecoveryLayoutProps): ReactElement {
  const illustrationWidth = (useIsShortWindow() ? 190 : 280) - (isCompact ? 80 : 0);
  return (
    <>
      <Screen>
        <ScreenScrollView hasActionBar>
          <EmptyState
            illustration={<RecoveryIllustration width={illustrationWidth} />}
            title={title}
            message={message}
          />
          <View style={styles.sections}>{children}</View>
        </ScreenScrollView>
        <ActionBar>{primaryButton}</ActionBar>
      </Screen>
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 12 },
});
