import type { ReactElement } from 'react';

import type { CardInteraction } from '@/components/cards/card-frame';
import { TrackerCardView } from '@/components/cards/tracker-card-view';
import type { TrackerCard } from '@/domain/dashboards/card';
import { useDateOptions } from '@/hooks/use-date-options';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { selectTrackerReadings } from '@/store/readings-slice';
import { useAppSelector } from '@/store/store-hooks';
import { selectTrackerById } from '@/store/trackers-slice';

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
  const tracker = useAppSelector((state) => selectTrackerById(state, trackerId));
  const readings = useAppSelector((state) => selectTrackerReadings(state, trackerId));
  const formatOptions = useNumberFormat();
  const dateOptions = useDateOptions();
  if (tracker === undefined) {
    return null;
  }

  function openReadingEditor(): void {
    openScreen({ pathname: '/reading-editor', params: { trackerId } });
  }

  return (
    <TrackerCardView
      {...interaction}
      size={size}
      tracker={tracker}
      readings={readings}
      formatOptions={formatOptions}
      dateOptions={dateOptions}
      onAddReading={isActive ? openReadingEditor : undefined}
    />
  );
}
