import { useMemo } from 'react';

import { useScreenNavigation } from '@/hooks/use-screen-navigation';

type TrackerNavigation = {
  openNewReading: () => void;
  openReading: (readingId: string) => void;
  openTrackerEditor: () => void;
  openGoalEditor: () => void;
  openCsvImport: () => void;
};

export function useTrackerNavigation(trackerId: string): TrackerNavigation {
  const { openScreen } = useScreenNavigation();
  return useMemo(() => {
    const params = { trackerId };
    return {
      openNewReading: () => openScreen({ pathname: '/reading-editor', params }),
      openReading: (readingId) =>
        openScreen({ pathname: '/reading-editor', params: { trackerId, readingId } }),
      openTrackerEditor: () => openScreen({ pathname: '/tracker-editor', params }),
      openGoalEditor: () => openScreen({ pathname: '/goal-editor', params }),
      openCsvImport: () => openScreen({ pathname: '/csv-import', params }),
    };
  }, [openScreen, trackerId]);
}
