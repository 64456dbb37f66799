import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { useTrackerDisplay } from '@/hooks/use-tracker-display';
import { selectCanAddReading } from '@/store/readings-slice';
import { useAppSelector } from '@/store/store-hooks';

import { ReadingEditor } from './reading-editor';
import { ReadingLimitSheet } from './reading-limit-sheet';

export function ReadingEditorScreen(): ReactElement {
  const { trackerId, readingId } = useLocalSearchParams<{
    trackerId: string;
    readingId?: string;
  }>();
  const display = useTrackerDisplay(trackerId);
  // Both are kept as they were on opening, so that saving or deleting leaves the closing sheet as it is.
  const [readings] = useState(display?.readings ?? []);
  const [canAddReading] = useState(useAppSelector(selectCanAddReading));

  const reading = readingId === undefined ? null : readings.find(({ id }) => id === readingId);
  if (display === null || reading === undefined) {
    return <DashboardRedirect />;
  }
  if (reading === null && !canAddReading) {
    return <ReadingLimitSheet display={display} />;
  }
  return <ReadingEditor display={{ ...display, readings }} reading={reading} />;
}
