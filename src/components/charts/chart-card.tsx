import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CARD_INSET } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { useSheet } from '@/components/sheets/use-sheet';
import { Text } from '@/components/text';
import type { Area } from '@/constants/colors';
import { MAX_FONT_SCALES } from '@/constants/typography';
import type { Chart, ChartPoint } from '@/domain/progress/chart';
import { formatPeriod } from '@/domain/progress/chart-text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { ChartPlot } from './chart-plot';
import { ChartValuesSheet } from './chart-values-sheet';

type Props = { chart: Chart; area: Area; width: number };

/** A chart beneath the reading of its selected point, which is the latest until the member touches another. */
export function ChartCard({ chart, area, width }: Props) {
  const openSheet = useSheet();
  const isNarrow = useIsNarrowWindow();
  const [touchedPoint, setTouchedPoint] = useState<ChartPoint>();
  // Another range or exercise has other points, so the selection returns to the latest.
  const selectedPoint = chart.points.find((point) => point === touchedPoint) ?? chart.points.at(-1);
  if (!selectedPoint) return null;

  return (
    <Card isPadded role="region" aria-label={chart.title} style={styles.card}>
      <View accessible style={styles.reading}>
        <View style={styles.textRow}>
          <Text role="heading" variant="overline" color={`${area}Accent`}>
            {chart.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatPeriod(selectedPoint.startDate, chart)}
          </Text>
        </View>
        {/* One line, so that the plot does not move under the finger. */}
        <Text
          variant={isNarrow ? 'heading' : 'headingLarge'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {selectedPoint.text}{' '}
          <Text
            variant="bodySmall"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
            style={styles.remark}
          >
            {selectedPoint.remark}
          </Text>
        </Text>
      </View>
      <ChartPlot
        chart={chart}
        area={area}
        width={width - 2 * CARD_INSET}
        selectedPoint={selectedPoint}
        onSelect={setTouchedPoint}
      />
      <IconButton
        icon={List}
        label={`${chart.title} as a list`}
        color="textSecondary"
        onPress={() => openSheet(() => <ChartValuesSheet chart={chart} area={area} />)}
        style={styles.listButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  reading: { gap: 2 },
  textRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingRight: 32 },
  remark: { letterSpacing: 0 },
  listButton: { position: 'absolute', top: 0, right: 2 },
});
