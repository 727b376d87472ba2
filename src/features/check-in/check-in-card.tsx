import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/v3';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { saveLocalValue, type LocalValue } from '@/database/local-values';
import { addWaterGlass, saveCheckIn } from '@/database/repositories/check-ins';
import { useLocalValue } from '@/hooks/use-local-value';
import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { RatingScale } from './rating-scale';
import { useCheckIn } from './use-check-in';
import { useCheckInSheet } from './use-check-in-sheet';
import { WaterButton } from './water-button';

const STATUS_LABELS = { done: 'Done', skipped: 'Skipped' };

const cardStatusSchema = z.object({ date: z.string(), status: z.enum(['done', 'skipped']) });
type CardStatus = z.infer<typeof cardStatusSchema>;

const CARD_STATUS: LocalValue<CardStatus | null> = {
  key: 'checkInCardStatus',
  schema: cardStatusSchema.nullable(),
  defaultValue: null,
};

export function CheckInCard({ onSwap }: { onSwap: () => unknown }) {
  const today = useToday();
  const write = useWrite();
  const showToast = useToast();
  const openCheckInSheet = useCheckInSheet();
  const checkIn = useCheckIn(today);
  const cardStatus = useLocalValue(CARD_STATUS);

  function saveCardStatus(value: CardStatus | null): Promise<boolean> {
    return write((writer) => saveLocalValue(writer, CARD_STATUS, value));
  }

  async function collapseCard(status: CardStatus['status']): Promise<void> {
    if (!(await saveCardStatus({ date: today, status }))) return;
    showToast({ message: `Check-in ${status}`, action: { label: 'Undo', onPress: () => void saveCardStatus(null) } });
  }

  if (checkIn === undefined || cardStatus === undefined) {
    return (
      <Skeleton>
        <SkeletonBlock height={180} />
      </Skeleton>
    );
  }

  const waterButton = (
    <WaterButton
      glassCount={checkIn?.waterGlasses ?? 0}
      onPress={() => write((writer) => addWaterGlass(writer, today))}
    />
  );

  if (cardStatus?.date === today) {
    return (
      <Card role="region" aria-label="Check-in" style={styles.collapsedCard}>
        <View style={styles.fill}>
          <ListRow
            icon={Moon}
            area="checkIn"
            title="Check-in"
            subtitle={STATUS_LABELS[cardStatus.status]}
            trailing={false}
            onPress={openCheckInSheet}
          />
        </View>
        {waterButton}
      </Card>
    );
  }

  return (
    <Card isPadded role="region" aria-label="Check-in" style={styles.card}>
      <View style={styles.row}>
        <Touchable aria-label="Open check-in" onPress={openCheckInSheet} style={styles.title}>
          <View style={styles.overline}>
            <Text variant="overline" color="checkInAccent">
              Check-in
            </Text>
            <Icon icon={ChevronRight} size={14} color="checkInAccent" />
          </View>
          <Text variant="headingSmall">How is your energy?</Text>
        </Touchable>
        {waterButton}
      </View>
      <RatingScale
        measure="energy"
        value={checkIn?.energy ?? null}
        onChange={(energy) => write((writer) => saveCheckIn(writer, today, { energy }))}
      />
      <View style={styles.row}>
        <Button label="Done" variant="outline" size="small" onPress={() => collapseCard('done')} style={styles.fill} />
        <Button label="Swap" variant="outline" size="small" onPress={onSwap} style={styles.fill} />
        <Button label="Skip" variant="plain" size="small" onPress={() => collapseCard('skipped')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 10 },
  collapsedCard: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
