import type { ReactElement } from 'react';

import { DASHBOARD_SYMBOL_ICONS } from '@/components/dashboard-symbol-icons';
import { ActionRow } from '@/components/list/action-row';
import { ListSection } from '@/components/list/list-section';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import type { Dashboard } from '@/domain/dashboards/dashboard';

type DestinationListProps = {
  dashboards: readonly Dashboard[];
  onSelect: (dashboard: Dashboard) => void;
};

/** The dashboards that a card can move to. */
export function DestinationList({ dashboards, onSelect }: DestinationListProps): ReactElement {
  return (
    <ScreenScrollView>
      <ListSection title="Move to">
        {dashboards.map((dashboard) => (
          <ActionRow
            key={dashboard.id}
            icon={DASHBOARD_SYMBOL_ICONS[dashboard.symbol]}
            title={dashboard.name}
            onPress={() => onSelect(dashboard)}
          />
        ))}
      </ListSection>
    </ScreenScrollView>
  );
}
