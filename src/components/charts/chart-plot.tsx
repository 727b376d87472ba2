import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { firstBy } from 'remeda';
import { Text } from '@/components/text';
import type { Area } from '@/constants/colors';
import type { Chart, ChartPoint } from '@/domain/progress/chart';
import { listDateLabels, summariseChart } from '@/domain/progress/chart-text';
import { useColors } from '@/hooks/use-colors';
import { buildChartLayout, PLOT_HEIGHT } from './chart-layout';
import { ChartMarks, SelectedMark } from './chart-marks';

type Props = { chart: Chart; area: Area; selectedPoint: ChartPoint; onSelect: (point: ChartPoint | undefined) => void };

function AxisLabel({ label }: { label: string }) {
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} selectable={false}>
      {label}
    </Text>
  );
}

/** The axes and marks of a chart. A tap or a drag selects the nearest point. */
export function ChartPlot({ chart, area, selectedPoint, onSelect }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const layout = buildChartLayout(chart, width);

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    onSelect(firstBy(chart.points, ({ index }) => Math.abs(layout.getX(index) - nativeEvent.locationX)));
  }

  return (
    <View accessible role="img" aria-label={summariseChart(chart)} style={styles.chart}>
      <AxisLabel label={chart.axisLabel} />
      <View style={styles.row}>
        <View style={styles.valueAxis}>
          {chart.ticks.map(({ value, label }) => (
            <AxisLabel key={value} label={label} />
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderMove={selectNearestPoint}
          onResponderRelease={selectNearestPoint}
        >
          <Svg width={width} height={PLOT_HEIGHT}>
            <Path
              d={chart.ticks.map(({ value }) => `M0,${layout.getY(value)}H${width}`).join('')}
              stroke={colors.divider}
            />
            {width > 0 && <ChartMarks chart={chart} layout={layout} area={area} />}
            {width > 0 && <SelectedMark chart={chart} layout={layout} area={area} point={selectedPoint} />}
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
  row: { flexDirection: 'row', gap: 8 },
  // Ticks are evenly spaced, and half a label's height equals the plot's padding.
  valueAxis: { height: PLOT_HEIGHT, minWidth: 16, flexDirection: 'column-reverse', justifyContent: 'space-between' },
  // `locationX` is relative to the touched view, so the children must take no touch.
  plot: { flex: 1, pointerEvents: 'box-only' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
