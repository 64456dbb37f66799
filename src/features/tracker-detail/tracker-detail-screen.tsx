import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { HeaderTitle } from '@/components/screen/header-title';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useTrackerDisplay } from '@/hooks/use-tracker-display';

import { EmptyTracker } from './empty-tracker';
import { TrackerHistory } from './tracker-history';
import { TrackerMenu } from './tracker-menu';

export function TrackerDetailScreen(): ReactElement {
  const { trackerId } = useLocalSearchParams<{ trackerId: string }>();
  const display = useTrackerDisplay(trackerId);
  const { closeScreen } = useScreenNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (display === null) {
    return <DashboardRedirect />;
  }
  return (
    <Screen>
      <ScreenHeader
        leading={<IconButton icon={ChevronLeft} label="Back" onPress={closeScreen} />}
        trailing={
          <IconButton icon={Ellipsis} label="Tracker menu" onPress={() => setIsMenuOpen(true)} />
        }
      >
        <HeaderTitle>{display.tracker.name}</HeaderTitle>
      </ScreenHeader>
      {display.readings.length === 0 ? (
        <EmptyTracker tracker={display.tracker} />
      ) : (
        <TrackerHistory display={display} />
      )}
      {isMenuOpen && <TrackerMenu display={display} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
