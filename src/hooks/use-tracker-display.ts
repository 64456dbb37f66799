import { useMemo } from 'react';

import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { selectTrackerReadings } from '@/store/readings-slice';
import { useAppSelector } from '@/store/store-hooks';
import { selectTrackerById } from '@/store/trackers-slice';

import { useDateOptions } from './use-date-options';
import { useNumberFormat } from './use-number-format';

/** Null if no tracker has `trackerId`. */
export function useTrackerDisplay(trackerId: string): TrackerDisplay | null {
  const tracker = useAppSelector((state) => selectTrackerById(state, trackerId));
  const readings = useAppSelector((state) => selectTrackerReadings(state, trackerId));
  const formatOptions = useNumberFormat();
  const dateOptions = useDateOptions();
  return useMemo(
    () => (tracker === undefined ? null : { tracker, readings, formatOptions, dateOptions }),
    [tracker, readings, formatOptions, dateOptions],
  );
}
