import type { ReactElement } from 'react';

import { TrackerCardView } from '@/components/cards/tracker-card-view';
import type { CardSize } from '@/domain/dashboards/card';
import type { Tracker } from '@/domain/trackers/tracker';
import { useDateOptions } from '@/hooks/use-date-options';
import { useNumberFormat } from '@/hooks/use-number-format';
import { selectTrackerReadings } from '@/store/readings-slice';
import { useAppSelector } from '@/store/store-hooks';

type TrackerPreviewProps = { tracker: Tracker; size: CardSize };

export function TrackerPreview({ tracker, size }: TrackerPreviewProps): ReactElement {
  return (
    <TrackerCardView
      size={size}
      tracker={tracker}
      readings={useAppSelector((state) => selectTrackerReadings(state, tracker.id))}
      formatOptions={useNumberFormat()}
      dateOptions={useDateOptions()}
    />
  );
}
