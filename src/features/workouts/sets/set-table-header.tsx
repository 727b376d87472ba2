import { StyleSheet, View } from 'react-native';
import type { EffortType, MeasureType } from '@/api/generated/schema';
import { Text } from '@/components/text';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { getFieldLabel, listSetFields } from '@/domain/training/set-fields';
import { useProfile } from '@/hooks/use-profile';
import { columnStyles, useHasLastTimeColumn } from './set-table-layout';

type Props = { measureType: MeasureType; effortType: EffortType };

/** Hidden from screen readers, because each field has its own name. */
export function SetTableHeader({ measureType, effortType }: Props) {
  const { units } = useProfile();
  const hasLastTimeColumn = useHasLastTimeColumn();
  return (
    <View aria-hidden style={[columnStyles.row, styles.header]}>
      <ColumnHeading column="setNumber" label="Set" />
      {hasLastTimeColumn && <ColumnHeading column="lastTime" label="Last time" />}
      {listSetFields(measureType).map((field) => (
        <ColumnHeading key={field} column={field} label={getFieldLabel(field, effortType, units).heading} />
      ))}
      <View style={columnStyles.check} />
    </View>
  );
}

function ColumnHeading({ column, label }: { column: keyof typeof columnStyles; label: string }) {
  return (
    <Text
      variant="caption"
      weight="bold"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALES.table}
      style={columnStyles[column]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 4 },
});
