import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { EmptyDashboardIllustration } from '@/components/illustrations/empty-dashboard-illustration';
import { Screen } from '@/components/screen/screen';

export function DashboardScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        illustration={<EmptyDashboardIllustration width={300} />}
        title="No cards yet"
        message="Keep the conversions you use most, and the measurements you follow, one glance away."
      />
    </Screen>
  );
}
