import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { FormSheet } from '@/components/sheets/form-sheet';
import { Text } from '@/components/text';
import { saveCheckIn } from '@/database/repositories/check-ins';
import {
  AMOUNT_MEASURES,
  EMPTY_CHECK_IN,
  MEASURE_LABELS,
  RATING_MEASURES,
  type CheckInMeasure,
  type CheckInValues,
} from '@/domain/check-in/measures';
import type { LocalDate } from '@/domain/dates';
import { useWrite } from '@/hooks/use-write';
import { AmountRow } from './amount-row';
import { DayPager } from './day-pager';
import { RatingScale } from './rating-scale';
import { useCheckIn } from './use-check-in';

type Props = { initialDate: LocalDate; onClose: () => void };

export function CheckInSheet({ initialDate, onClose }: Props) {
  const write = useWrite();
  const [date, setDate] = useState(initialDate);
  // Only edited fields are held, by date, so that paging loses nothing and Save reverts no other phone's value.
  const [editsByDate, setEditsByDate] = useState<Record<LocalDate, Partial<CheckInValues>>>({});
  const storedCheckIn = useCheckIn(date);
  const values = { ...EMPTY_CHECK_IN, ...storedCheckIn, ...editsByDate[date] };

  function editValue(measure: CheckInMeasure, value: number | null): void {
    setEditsByDate((edits) => ({ ...edits, [date]: { ...edits[date], [measure]: value } }));
  }

  async function saveAndClose(): Promise<void> {
    const isSaved = await write(async (writer) => {
      for (const [editedDate, edits] of Object.entries(editsByDate)) await saveCheckIn(writer, editedDate, edits);
    });
    if (isSaved) onClose();
  }

  return (
    <FormSheet
      title="Check-in"
      subtitle="Fill in as much or as little as you like."
      header={<DayPager date={date} onChange={setDate} />}
      footer={<Button label="Save" onPress={saveAndClose} />}
      hasUnsavedChanges={Object.keys(editsByDate).length > 0}
      onClose={onClose}
    >
      <ListCard>
        {AMOUNT_MEASURES.map((measure) => (
          <AmountRow
            key={measure}
            measure={measure}
            value={values[measure]}
            onChange={(value) => editValue(measure, value)}
          />
        ))}
      </ListCard>
      {RATING_MEASURES.map((measure) => (
        <View key={measure} style={styles.rating}>
          <View style={styles.ratingLabels}>
            <Text weight="bold">{MEASURE_LABELS[measure].name}</Text>
            <Text variant="caption" color="textSecondary">
              {MEASURE_LABELS[measure].scale}
            </Text>
          </View>
          <RatingScale measure={measure} value={values[measure]} onChange={(value) => editValue(measure, value)} />
        </View>
      ))}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  rating: { gap: 6 },
  ratingLabels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
