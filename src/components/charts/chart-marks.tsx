import { Circle, Line, Path, Rect } from 'react-native-svg';
import type { Area } from '@/constants/colors';
import { listLineSegments, type Chart, type ChartPoint } from '@/domain/progress/chart';
import { useColors } from '@/hooks/use-colors';
import type { ChartLayout } from './chart-layout';

const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 2;
const MAX_DOTTED_POINT_COUNT = 20;
const MIN_DOTTED_PERIOD_WIDTH = 6;

type Props = { chart: Chart; layout: ChartLayout; area: Area };

function buildLinePath(points: ChartPoint[], { getX, getY }: ChartLayout): string {
  return `M${points.map(({ index, value }) => `${getX(index)},${getY(value)}`).join('L')}`;
}

function buildAreaPath(points: ChartPoint[], layout: ChartLayout): string {
  const startX = layout.getX(Math.min(...points.map(({ index }) => index)));
  return `${buildLinePath(points, layout)}V${layout.baselineY}H${startX}Z`;
}

function buildBarShape({ index, value }: ChartPoint, { periodWidth, baselineY, getX, getY }: ChartLayout) {
  const width = Math.min(MAX_BAR_WIDTH, periodWidth * 0.75 - 1);
  const height = Math.max(MIN_BAR_HEIGHT, baselineY - getY(value));
  return {
    x: getX(index) - width / 2,
    y: baselineY - height,
    width: Math.max(0.5, width),
    height,
    rx: Math.min(5, periodWidth / 5),
  };
}

/** Draws every point. The selection is a separate component, so that dragging does not render these again. */
export function ChartMarks({ chart, layout, area }: Props) {
  const colors = useColors();
  const accent = colors[`${area}Accent`];
  const tint = colors[`${area}Tint`];

  if (chart.shape === 'bar') {
    return chart.points.map((point) => (
      <Rect key={point.index} {...buildBarShape(point, layout)} fill={tint} stroke={accent} />
    ));
  }

  const segments = listLineSegments(chart);
  const isolatedPoints = segments.filter((segment) => segment.length === 1).flat();
  const isSparse = chart.points.length <= MAX_DOTTED_POINT_COUNT && layout.periodWidth >= MIN_DOTTED_PERIOD_WIDTH;
  const dottedPoints = isSparse ? chart.points : isolatedPoints;
  return (
    <>
      <Path d={segments.map((segment) => buildAreaPath(segment, layout)).join('')} fill={tint} fillOpacity={0.7} />
      <Path
        d={segments.map((segment) => buildLinePath(segment, layout)).join('')}
        fill="none"
        stroke={accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {dottedPoints.map(({ index, value }) => (
        <Circle
          key={index}
          cx={layout.getX(index)}
          cy={layout.getY(value)}
          r={3.25}
          fill={colors.surface}
          stroke={accent}
          strokeWidth={2}
        />
      ))}
    </>
  );
}

export function SelectedMark({ chart, layout, area, point }: Props & { point: ChartPoint }) {
  const colors = useColors();
  const accent = colors[`${area}Accent`];
  if (chart.shape === 'bar') return <Rect {...buildBarShape(point, layout)} fill={accent} stroke={accent} />;

  const x = layout.getX(point.index);
  const y = layout.getY(point.value);
  return (
    <>
      <Line x1={x} x2={x} y1={y} y2={layout.baselineY} stroke={accent} strokeDasharray="2 3" />
      <Circle cx={x} cy={y} r={6} fill={colors.primary} stroke={accent} strokeWidth={2} />
    </>
  );
}
