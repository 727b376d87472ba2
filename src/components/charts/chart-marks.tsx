import { Circle, Line, Path } from 'react-native-svg';
import type { Area } from '@/constants/colors';
import { listLineSegments, type Chart, type ChartPoint } from '@/domain/progress/chart';
import { useColors } from '@/hooks/use-colors';
import type { ChartLayout } from './chart-layout';
import { buildAreaPath, buildBarPath, buildDotPath, buildLinePath } from './chart-paths';

const MAX_DOTTED_POINT_COUNT = 20;
const MIN_DOTTED_PERIOD_WIDTH = 6;
const DOT_RADIUS = 3.25;

type Props = { chart: Chart; layout: ChartLayout; area: Area };

/**
 * Draws all marks of a kind as one path, because each SVG element is a native view. The selection is a separate
 * component, so that dragging does not render these again.
 */
export function ChartMarks({ chart, layout, area }: Props) {
  const colors = useColors();
  const accent = colors[`${area}Accent`];
  const tint = colors[`${area}Tint`];

  if (chart.shape === 'bar') {
    return <Path d={chart.points.map((point) => buildBarPath(point, layout)).join('')} fill={tint} stroke={accent} />;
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
      <Path
        d={dottedPoints.map((point) => buildDotPath(point, layout, DOT_RADIUS)).join('')}
        fill={colors.surface}
        stroke={accent}
        strokeWidth={2}
      />
    </>
  );
}

export function SelectedMark({ chart, layout, area, point }: Props & { point: ChartPoint }) {
  const colors = useColors();
  const accent = colors[`${area}Accent`];
  if (chart.shape === 'bar') return <Path d={buildBarPath(point, layout)} fill={accent} stroke={accent} />;

  const x = layout.getX(point.index);
  const y = layout.getY(point.value);
  return (
    <>
      <Line x1={x} x2={x} y1={y} y2={layout.baselineY} stroke={accent} strokeDasharray="2 3" />
      <Circle cx={x} cy={y} r={6} fill={colors.primary} stroke={accent} strokeWidth={2} />
    </>
  );
}
