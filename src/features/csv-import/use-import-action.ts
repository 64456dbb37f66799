import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { showToast } from '@/components/toast/show-toast';
import type { CsvReading } from '@/domain/csv/csv-types';
import { formatCount } from '@/domain/numbers/format-count';
import type { Tracker } from '@/domain/trackers/tracker';
import { useHaptics } from '@/hooks/use-haptics';
import { useLocale } from '@/hooks/use-locale';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { useAppDispatch } from '@/store/store-hooks';

import { importReadings, undoReadingsImport } from './import-thunks';

export type ImportHandler = (tracker: Tracker, readings: CsvReading[]) => void;

/** Ends on the tracker's chart, which is below the sheet already if `isTrackerOpen`. */
export function useImportAction(isTrackerOpen: boolean): {
  isImporting: boolean;
  startImport: ImportHandler;
} {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const locale = useLocale();
  const playHaptic = useHaptics();
  const [isImporting, setIsImporting] = useState(false);

  function showTracker(trackerId: string): void {
    if (!navigation.isFocused()) {
      return;
    }
    navigation.goBack();
    if (!isTrackerOpen) {
      router.push({ pathname: '/tracker/[trackerId]', params: { trackerId } });
    }
  }

  async function startImport(tracker: Tracker, readings: CsvReading[]): Promise<void> {
    setIsImporting(true);
    // Lets the progress indicator mount before a long history blocks the JavaScript thread.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const completedImport = dispatch(importReadings(tracker, readings));
    const isSaved = await dispatch(flushPendingWrites());
    const countText = formatCount(readings.length, 'reading', locale);
    playHaptic(isSaved ? 'success' : 'error');
    showToast({
      message: isSaved ? `${countText} imported` : `${countText} not saved yet`,
      isError: !isSaved,
      action: { label: 'Undo', onPress: () => dispatch(undoReadingsImport(completedImport)) },
    });
    showTracker(tracker.id);
  }

  return { isImporting, startImport };
}
