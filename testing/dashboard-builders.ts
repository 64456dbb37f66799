import type { CardSize, ConverterCard } from '@/domain/dashboards/card';
import { DASHBOARD_SYMBOLS, type Dashboard } from '@/domain/dashboards/dashboard';
import type { Tracker } from '@/domain/trackers/tracker';

import { buildConverterCard, buildDashboard, buildTracker } from './builders';

/** One 20 kg card for each of `sizes`, with ids from "card-1" and titles from "Card 1". */
export function buildNumberedCards(sizes: readonly CardSize[]): ConverterCard[] {
  return sizes.map((size, sortIndex) =>
    buildConverterCard({
      id: `card-${sortIndex + 1}`,
      title: `Card ${sortIndex + 1}`,
      size,
      sortIndex,
    }),
  );
}

/** Ids count from "dashboard-1" and names from "Dashboard 1". */
export function buildNumberedDashboards(dashboardCount: number): Dashboard[] {
  return DASHBOARD_SYMBOLS.slice(0, dashboardCount).map((symbol, sortIndex) =>
    buildDashboard({
      id: `dashboard-${sortIndex + 1}`,
      name: `Dashboard ${sortIndex + 1}`,
      symbol,
      sortIndex,
    }),
  );
}

/** Weight trackers, with ids from "tracker-1". */
export function buildNumberedTrackers(trackerCount: number): Tracker[] {
  return Array.from({ length: trackerCount }, (_, index) =>
    buildTracker({ id: `tracker-${index + 1}` }),
  );
}
