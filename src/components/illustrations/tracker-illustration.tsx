import { memo, type ReactElement } from 'react';

import type { TrackerType } from '@/domain/trackers/tracker-type';
import type { CategoryId } from '@/domain/units/category-id';

import type { Drawing } from './drawing';
import { DrawingCanvas, TOOL_VIEWPORT } from './drawing-canvas';
import { BATHROOM_SCALE } from './trackers/bathroom-scale';
import { CLINICAL_THERMOMETER } from './trackers/clinical-thermometer';
import { CLIPBOARD } from './trackers/clipboard';
import { MEASURING_WHEEL } from './trackers/measuring-wheel';
import { RUNNING_SHOE } from './trackers/running-shoe';
import { STADIOMETER } from './trackers/stadiometer';
import { TAPE_MEASURE } from './trackers/tape-measure';

const DRAWINGS: Record<TrackerType, Drawing> = {
  weight: BATHROOM_SCALE,
  height: STADIOMETER,
  waist: TAPE_MEASURE,
  distance: MEASURING_WHEEL,
  temperature: CLINICAL_THERMOMETER,
  'run-time': RUNNING_SHOE,
  custom: CLIPBOARD,
};

type TrackerIllustrationProps = { trackerType: TrackerType; color: CategoryId; size: number };

export const TrackerIllustration = memo(function TrackerIllustration({
  trackerType,
  color,
  size,
}: TrackerIllustrationProps): ReactElement {
  return (
    <DrawingCanvas
      drawing={DRAWINGS[trackerType]}
      viewport={TOOL_VIEWPORT}
      color={color}
      width={size}
    />
  );
});
