import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardSize } from '@/domain/dashboards/card';
import type { ReadingsSummary } from '@/domain/trackers/summarize-readings';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';

import { MonthChart } from '../chart/month-chart';
import { Sparkline } from '../chart/sparkline';
import { FittedText } from '../quantity/fitted-text';
import { QuantityText } from '../quantity/quantity-text';
import { useCardDimensions } from './use-card-dimensions';

type ContentProps = { display: TrackerDisplay; summary: ReadingsSummary };
type LayoutProps = ContentProps & { width: number };
type LatestReadingProps = { summary: ReadingsSummary; fontSize: number; width: number };
type RecentSparklineProps = { display: TrackerDisplay; width: number; height: number };

const SPARKLINE_READING_COUNT = 30;
const WIDE_TEXT_WIDTH_RATIO = 0.48;
const WIDE_GAP = 10;
/** The mean width of a character of a caption. */
const CAPTION_CHARACTER_WIDTH = 6.5;

/** Where the change and the date do not both fit, only a stale reading keeps its date. */
function getCaption({ changeText, dateText, isStale }: ReadingsSummary, width: number): string {
  if (changeText === null) {
    return dateText;
  }
  const fullCaption = `${changeText} · ${dateText}`;
  const shortCaption = isStale ? dateText : changeText;
  return fullCaption.length * CAPTION_CHARACTER_WIDTH <= width ? fullCaption : shortCaption;
}

function LatestReading({ summary, fontSize, width }: LatestReadingProps): ReactElement {
  return (
    <View>
      <QuantityText quantity={summary.latestQuantity} fontSize={fontSize} maxWidth={width} />
      <FittedText text={getCaption(summary, width)} variant="caption" maxWidth={width} />
    </View>
  );
}

function RecentSparkline({ display, width, height }: RecentSparklineProps): ReactElement {
  return (
    <Sparkline
      readings={display.readings.slice(-SPARKLINE_READING_COUNT)}
      trackerUnit={display.tracker}
      color={display.tracker.color}
      width={width}
      height={height}
    />
  );
}

function SmallLayout({ display, summary, width }: LayoutProps): ReactElement {
  return (
    <View style={styles.small}>
      <RecentSparkline display={display} width={width} height={26} />
      <LatestReading summary={summary} fontSize={30} width={width} />
    </View>
  );
}

function WideLayout({ display, summary, width }: LayoutProps): ReactElement {
  const textWidth = Math.round(width * WIDE_TEXT_WIDTH_RATIO);
  return (
    <View style={styles.wide}>
      <LatestReading summary={summary} fontSize={36} width={textWidth} />
      <RecentSparkline display={display} width={width - textWidth - WIDE_GAP} height={80} />
    </View>
  );
}

function LargeLayout({ display, summary, width }: LayoutProps): ReactElement {
  return (
    <View style={styles.large}>
      <LatestReading summary={summary} fontSize={42} width={width} />
      <MonthChart display={display} width={width} height={164} />
    </View>
  );
}

const LAYOUTS_BY_SIZE = { small: SmallLayout, wide: WideLayout, large: LargeLayout };

export const TrackerCardContent = memo(function TrackerCardContent({
  size,
  ...contentProps
}: ContentProps & { size: CardSize }): ReactElement {
  const Layout = LAYOUTS_BY_SIZE[size];
  return <Layout {...contentProps} width={useCardDimensions(size).contentWidth} />;
});

const styles = StyleSheet.create({
  small: { flex: 1, justifyContent: 'flex-end' },
  wide: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  large: { flex: 1, justifyContent: 'space-between', paddingTop: 4 },
});
