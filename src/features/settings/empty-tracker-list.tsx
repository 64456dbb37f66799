import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { EmptyTrackerIllustration } from '@/components/illustrations/empty-tracker-illustration';
import { useIsShortWindow } from '@/components/use-window-layout';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

export function EmptyTrackerList(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const illustrationWidth = useIsShortWindow() ? 200 : 280;
  return (
    <EmptyState
      illustration={<EmptyTrackerIllustration width={illustrationWidth} color="weight" />}
      title="No trackers yet"
      message="Add a tracker card to follow your weight, run times or anything you measure."
    >
      <Button icon={Plus} label="Add card" onPress={() => openScreen('/card-editor')} />
      <Button variant="text" label="Import readings" onPress={() => openScreen('/csv-import')} />
    </EmptyState>
  );
}
