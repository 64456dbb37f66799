import type { ReactElement } from 'react';

import { AppLoader } from '@/features/app-shell/app-loader';
import { AppProviders } from '@/features/app-shell/app-providers';
import { AppStack } from '@/features/app-shell/app-stack';
import { ErrorBoundary } from '@/features/recovery/error-boundary';
import { RecoveryScreen } from '@/features/recovery/recovery-screen';

/** Keeps the dashboard below any route that a link opens. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <AppLoader
        renderFailure={(failure, loadData) => (
          <RecoveryScreen failure={failure} loadData={loadData} />
        )}
      >
        <ErrorBoundary>
          <AppStack />
        </ErrorBoundary>
      </AppLoader>
    </AppProviders>
  );
}
