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
      message="Follow your weight, your runs or anything else you measure, and see how it changes."
    >
      <Button
        icon={Plus}
        label="New tracker"
        onPress={() => openScreen('/card-editor?kind=tracker')}
      />
      <Button variant="text" label="Import CSV" onPress={() => openScreen('/csv-import')} />
    </EmptyState>
  );
}
