import type { Chart } from '@/domain/progress/chart';

export const PLOT_HEIGHT = 120;
// Keeps the marker of a point at the edge of the plot inside the SVG.
const PLOT_PADDING = 8;

/** Maps periods and values to coordinates in the plot. */
export type ChartLayout = {
  periodWidth: number;
  baselineY: number;
  getX: (periodIndex: number) => number;
  getY: (value: number) => number;
};

export function buildChartLayout({ shape, ticks, periodStartDates }: Chart, width: number): ChartLayout {
  const tickValues = ticks.map(({ value }) => value);
  const minValue = Math.min(...tickValues);
  const valueSpan = Math.max(...tickValues) - minValue;
  const horizontalPadding = shape === 'line' ? PLOT_PADDING : 0;
  const periodWidth = (width - 2 * horizontalPadding) / periodStartDates.length;
  const baselineY = PLOT_HEIGHT - PLOT_PADDING;

  return {
    periodWidth,
    baselineY,
    getX: (periodIndex) => horizontalPadding + (periodIndex + 0.5) * periodWidth,
    getY: (value) => baselineY - ((value - minValue) / valueSpan) * (baselineY - PLOT_PADDING),
  };
}
