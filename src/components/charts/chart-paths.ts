import type { ChartPoint } from '@/domain/progress/chart';
import type { ChartLayout } from './chart-layout';

const MAX_BAR_WIDTH = 28;
const MIN_BAR_WIDTH = 0.5;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 5;

export function buildLinePath(points: ChartPoint[], { getX, getY }: ChartLayout): string {
  return `M${points.map(({ index, value }) => `${getX(index)},${getY(value)}`).join('L')}`;
}

export function buildAreaPath(points: ChartPoint[], layout: ChartLayout): string {
  const startX = layout.getX(Math.min(...points.map(({ index }) => index)));
  return `${buildLinePath(points, layout)}V${layout.baselineY}H${startX}Z`;
}

export function buildDotPath({ index, value }: ChartPoint, { getX, getY }: ChartLayout, radius: number): string {
  const halfCircle = `a${radius},${radius} 0 0 1`;
  return `M${getX(index) - radius},${getY(value)} ${halfCircle} ${2 * radius},0 ${halfCircle} ${-2 * radius},0 Z`;
}

/** A bar that stands on the baseline, with its two top corners rounded. */
export function buildBarPath(
  { index, value }: ChartPoint,
  { periodWidth, baselineY, getX, getY }: ChartLayout
): string {
  const width = Math.max(MIN_BAR_WIDTH, Math.min(MAX_BAR_WIDTH, periodWidth * 0.75 - 1));
  const height = Math.max(MIN_BAR_HEIGHT, baselineY - getY(value));
  const radius = Math.min(MAX_BAR_RADIUS, width / 3, height);
  const corner = `a${radius},${radius} 0 0 1`;
  return [
    `M${getX(index) - width / 2},${baselineY}`,
    `v${radius - height}`,
    `${corner} ${radius},${-radius}`,
    `h${width - 2 * radius}`,
    `${corner} ${radius},${radius}`,
    `V${baselineY} Z`,
  ].join(' ');
}
