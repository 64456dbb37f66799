import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEXT_STYLES } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

import { Text } from '../text';
import { getLabelWidth, VALUE_LABEL_GAP, type ChartLayout } from './chart-layout';
import { convertDayToX, convertValueToY } from './plot-frame';

const TICK_LENGTH = 5;
const LABEL_PROPS = { variant: 'scale', color: 'textMuted', allowFontScaling: false } as const;
/** Keeps a label on one line where the platform rounds its width up. */
const LABEL_WIDTH_MARGIN = 8;

export function AxisLabels({ layout }: { layout: ChartLayout }): ReactElement {
  const { colors } = useTheme();
  const { frame, valueTicks, valueLabelFontSize, timeTicks } = layout;
  const plotRight = frame.width - frame.padding.right;
  const plotBottom = frame.height - frame.padding.bottom;
  return (
    <>
      {valueTicks.map(({ value, label }) => {
        const top = convertValueToY(value, frame) - TEXT_STYLES.scale.lineHeight / 2;
        const left = plotRight + VALUE_LABEL_GAP;
        const width = getLabelWidth(label) + LABEL_WIDTH_MARGIN;
        return (
          <Text
            key={value}
            {...LABEL_PROPS}
            style={[styles.label, { top, left, width, fontSize: valueLabelFontSize }]}
          >
            {label}
          </Text>
        );
      })}
      {timeTicks.map(({ day, label }) => {
        const x = convertDayToX(day, frame);
        const left = x - getLabelWidth(label) / 2;
        const width = getLabelWidth(label) + LABEL_WIDTH_MARGIN;
        return (
          <Fragment key={day}>
            <View
              style={[styles.tick, { top: plotBottom, left: x, backgroundColor: colors.textMuted }]}
            />
            {label !== '' && (
              <Text {...LABEL_PROPS} style={[styles.label, { bottom: 0, left, width }]}>
                {label}
              </Text>
            )}
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  tick: { position: 'absolute', width: 1, height: TICK_LENGTH },
});
