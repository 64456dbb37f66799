import type { ReactElement } from 'react';

import type { CardInteraction } from '@/components/cards/card-frame';
import { TrackerCardView } from '@/components/cards/tracker-card-view';
import type { TrackerCard } from '@/domain/dashboards/card';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useTrackerDisplay } from '@/hooks/use-tracker-display';

type DashboardTrackerCardProps = CardInteraction & {
  card: TrackerCard;
  /** False disables the button that adds a reading. */
  isActive: boolean;
};

export function DashboardTrackerCard({
  card: { size, trackerId },
  isActive,
  ...interaction
}: DashboardTrackerCardProps): ReactElement | null {
  const { openScreen } = useScreenNavigation();
  const display = useTrackerDisplay(trackerId);
  if (display === null) {
    return null;
  }

  function openReadingEditor(): void {
    openScreen({ pathname: '/reading-editor', params: { trackerId } });
  }

  return (
    <TrackerCardView
      {...interaction}
      {...display}
      size={size}
      onAddReading={isActive ? openReadingEditor : undefined}
    />
  );
}
