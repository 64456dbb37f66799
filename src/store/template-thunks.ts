import type { CardContent } from '@/domain/dashboards/card';
import { createTemplateConversion, isTemplateTrackerCard } from '@/domain/dashboards/template-card';
import type { Template } from '@/domain/dashboards/templates';
import { createTrackerDraft } from '@/domain/trackers/create-tracker';
import { MAX_TRACKER_COUNT } from '@/domain/trackers/tracker';
import type { TrackerType } from '@/domain/trackers/tracker-type';

import { addCard } from './card-thunks';
import { selectCardCount } from './cards-slice';
import type { AppThunk, RootState } from './create-store';
import { selectActiveDashboardId } from './dashboards-slice';
import { addTracker, selectTrackers } from './trackers-slice';

/** False where the trackers that `template` has to create would exceed the tracker limit. */
export function selectCanApplyTemplate(state: RootState, template: Template): boolean {
  const trackers = selectTrackers(state);
  const missingTrackerCount = template.cards
    .filter(isTemplateTrackerCard)
    .filter(({ trackerType }) => !trackers.some(({ type }) => type === trackerType)).length;
  return trackers.length + missingTrackerCount <= MAX_TRACKER_COUNT;
}

/** Returns the id of the first tracker of `type`. */
function findOrCreateTracker(type: TrackerType, regionCode: string): AppThunk<string> {
  return (dispatch, getState) => {
    const existingTracker = selectTrackers(getState()).find((tracker) => tracker.type === type);
    if (existingTracker !== undefined) {
      return existingTracker.id;
    }
    const tracker = createTrackerDraft(type, regionCode);
    dispatch(addTracker(tracker));
    return tracker.id;
  };
}

/**
 * Fills the active dashboard with the cards of `template`. Changes nothing if that dashboard has a
 * card, or if `selectCanApplyTemplate` is false.
 */
export function applyTemplate(template: Template, regionCode: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const dashboardId = selectActiveDashboardId(state);
    if (selectCardCount(state, dashboardId) > 0 || !selectCanApplyTemplate(state, template)) {
      return;
    }
    for (const card of template.cards) {
      const content: CardContent = isTemplateTrackerCard(card)
        ? {
            kind: 'tracker',
            trackerId: dispatch(findOrCreateTracker(card.trackerType, regionCode)),
          }
        : {
            kind: 'converter',
            conversion: createTemplateConversion(card, regionCode),
            title: card.title ?? '',
          };
      dispatch(addCard({ dashboardId, size: card.size, content }));
    }
  };
}
