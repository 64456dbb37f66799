import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { EmptyDashboardIllustration } from '@/components/illustrations/empty-dashboard-illustration';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

/** The height of everything on the screen but the illustration. */
const RESERVED_HEIGHT = 410;
const MIN_ILLUSTRATION_WIDTH = 150;
const MAX_ILLUSTRATION_WIDTH = 300;

export function EmptyDashboard(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const width = clamp(availableHeight, MIN_ILLUSTRATION_WIDTH, MAX_ILLUSTRATION_WIDTH);
  return (
    <ScreenScrollView hasActionBar>
      <EmptyState
        illustration={<EmptyDashboardIllustration width={width} />}
        title="No cards yet"
        message="Keep the conversions you use most, and the measurements you follow, one glance&nbsp;away."
      >
        <Button label="Add card" icon={Plus} onPress={() => openScreen('/card-editor')} />
        <Button
          variant="text"
          label="Start from a template"
          onPress={() => openScreen('/templates')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
