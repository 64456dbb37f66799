import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListRow } from '@/components/list/list-row';
import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { Toggle } from '@/components/toggle';
import { describeProjection } from '@/domain/trackers/series/describe-projection';
import {
  hasReadingsBeforeWindow,
  PROJECTION_WINDOW_DAY_COUNT,
  type Projection,
} from '@/domain/trackers/series/projection';
import type { ProjectionHorizon } from '@/domain/trackers/tracker';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { useAppDispatch } from '@/store/store-hooks';
import { updateTracker } from '@/store/trackers-slice';
import { CARD_PADDING } from '@/theme/metrics';

/** `projection` is null where there are too few readings. */
type ProjectionRowProps = { display: TrackerDisplay; projection: Projection | null };

const HORIZON_OPTIONS: readonly SegmentOption<ProjectionHorizon>[] = [
  { value: '2w', label: '2W', spokenLabel: '2 weeks ahead' },
  { value: '1m', label: '1M', spokenLabel: '1 month ahead' },
  { value: '3m', label: '3M', spokenLabel: '3 months ahead' },
];
/** At the default text size, a narrower window has no room for the horizons beside the title. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 360;

function listHints({ display, projection }: ProjectionRowProps): string[] {
  if (projection !== null) {
    return display.tracker.isProjectionEnabled ? ['Estimate only, not medical advice'] : [];
  }
  const hints = ['Needs 3+ readings over a week'];
  if (hasReadingsBeforeWindow(display.readings, display.dateOptions.today)) {
    hints.push(`Only the last ${PROJECTION_WINDOW_DAY_COUNT} days count`);
  }
  return hints;
}

export function ProjectionRow({ display, projection }: ProjectionRowProps): ReactElement {
  const { tracker } = display;
  const dispatch = useAppDispatch();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width >= MIN_SINGLE_ROW_WINDOW_WIDTH * Math.max(fontScale, 1);
  const isOn = tracker.isProjectionEnabled && projection !== null;
  const hints = listHints({ display, projection });
  const horizonControl = isOn && (
    <SegmentedControl
      label="Projection length"
      options={HORIZON_OPTIONS}
      selectedValue={tracker.projectionHorizon}
      onChange={(projectionHorizon) => dispatch(updateTracker({ ...tracker, projectionHorizon }))}
      style={isSingleRow ? styles.inlineHorizons : styles.stackedHorizons}
    />
  );
  return (
    <View style={styles.container}>
      <ListRow
        title="Projection"
        trailing={
          <>
            {isSingleRow && horizonControl}
            <Toggle
              label="Projection"
              isOn={isOn}
              color={tracker.color}
              isDisabled={projection === null}
              onChange={(isProjectionEnabled) =>
                dispatch(updateTracker({ ...tracker, isProjectionEnabled }))
              }
            />
          </>
        }
      />
      {hints.length > 0 && (
        <View style={[styles.details, !isOn && styles.disabledDetails]}>
          {!isSingleRow && horizonControl}
          {isOn && (
            <View style={styles.estimates}>
              {describeProjection(projection, display).map((text) => (
                <Text key={text} variant="control">
                  {text}
                </Text>
              ))}
            </View>
          )}
          {hints.map((hint) => (
            <Text key={hint} variant="caption" color="textMuted">
              {hint}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 5 },
  details: { paddingHorizontal: CARD_PADDING, paddingBottom: 11 },
  estimates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 14,
    paddingTop: 4,
  },
  disabledDetails: { marginTop: -11 },
  inlineHorizons: { width: 140 },
  stackedHorizons: { marginBottom: 6 },
});
