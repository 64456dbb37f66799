import { formatCount } from '../../numbers/format-count';
import { getSpokenText } from '../../units/formatted-quantity';
import { formatInlineDate } from '../format-date';
import { formatDisplayValue } from '../format-tracker-value';
import type { ChartPoint } from '../series/series';
import type { TrackerDisplay } from '../tracker-display';
import type { ChartPlot } from './chart-model';

/** What a screen reader says for a chart. */
export function describeChart(plot: ChartPlot, display: TrackerDisplay): string {
  const { tracker, formatOptions, dateOptions } = display;

  function describePoint({ day, value }: ChartPoint): string {
    const quantity = formatDisplayValue(value, tracker, formatOptions);
    return `${getSpokenText(quantity)}, ${formatInlineDate(Math.floor(day), dateOptions)}`;
  }

  const title = `Chart of ${formatCount(plot.readingCount, 'reading', formatOptions)}`;
  const firstPoint = plot.points[0];
  const lastPoint = plot.points.at(-1);
  if (firstPoint === undefined || lastPoint === undefined || firstPoint === lastPoint) {
    return `${title}: ${describePoint(plot.lowest)}`;
  }
  return [
    title,
    `First ${describePoint(firstPoint)}`,
    `Last ${describePoint(lastPoint)}`,
    `Lowest ${describePoint(plot.lowest)}`,
    `Highest ${describePoint(plot.highest)}`,
  ].join('. ');
}
