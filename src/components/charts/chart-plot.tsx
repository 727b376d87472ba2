import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { firstBy } from 'remeda';
import { Text } from '@/components/text';
import type { Area } from '@/constants/colors';
import { MAX_FONT_SCALES } from '@/constants/typography';
import type { Chart, ChartPoint } from '@/domain/progress/chart';
import { listDateLabels, summariseChart } from '@/domain/progress/chart-text';
import { useColors } from '@/hooks/use-colors';
import { buildChartLayout, PLOT_HEIGHT } from './chart-layout';
import { ChartMarks, SelectedMark } from './chart-marks';

const DIGIT_WIDTH = 8;
const AXIS_GAP = 8;

type Props = {
  chart: Chart;
  area: Area;
  width: number;
  selectedPoint: ChartPoint;
  onSelect: (point: ChartPoint | undefined) => void;
};

function AxisLabel({ label }: { label: string }) {
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
      {label}
    </Text>
  );
}

/** The axes and marks of a chart. A tap or a drag selects the nearest point. */
export function ChartPlot({ chart, area, width, selectedPoint, onSelect }: Props) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const maxLabelLength = Math.max(...chart.ticks.map(({ label }) => label.length));
  const axisWidth = maxLabelLength * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALES.compact) + AXIS_GAP;
  const plotWidth = width - axisWidth;
  const layout = buildChartLayout(chart, plotWidth);

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    onSelect(firstBy(chart.points, ({ index }) => Math.abs(layout.getX(index) - nativeEvent.locationX)));
  }

  return (
    <View accessible role="img" aria-label={summariseChart(chart)} style={styles.chart}>
      <AxisLabel label={chart.axisLabel} />
      <View style={styles.row}>
        <View style={[styles.valueAxis, { width: axisWidth }]}>
          {chart.ticks.map(({ value, label }) => (
            <AxisLabel key={value} label={label} />
          ))}
        </View>
        <View
          style={styles.plot}
          onStartShouldSetResponder={() => true}
          onResponderMove={selectNearestPoint}
          onResponderRelease={selectNearestPoint}
        >
          <Svg width={plotWidth} height={PLOT_HEIGHT}>
            <Path
              d={chart.ticks.map(({ value }) => `M0,${layout.getY(value)}H${plotWidth}`).join('')}
              stroke={colors.divider}
            />
            <ChartMarks chart={chart} layout={layout} area={area} />
            <SelectedMark chart={chart} layout={layout} area={area} point={selectedPoint} />
          </Svg>
          <View style={styles.dateAxis}>
            {listDateLabels(chart).map((label) => (
              <AxisLabel key={label} label={label} />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  row: { flexDirection: 'row' },
  // Ticks are evenly spaced, and half a label's height equals the plot's padding.
  valueAxis: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-between' },
  // `locationX` is relative to the touched view, so the children must take no touch.
  plot: { flex: 1, pointerEvents: 'box-only' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
