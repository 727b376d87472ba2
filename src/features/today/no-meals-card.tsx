import { Image } from 'expo-image';
import { router } from 'expo-router';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useSheet } from '@/components/sheets/use-sheet';
import { Text } from '@/components/text';
import { hasPlanEntries } from '@/database/repositories/plan-entries';
import { AddMealSheet } from '@/features/meal-plan/add-meal-sheet';
import { createThemedStyles } from '@/hooks/use-colors';
import { useSelectedWeek } from '@/hooks/use-selected-week';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import chickpeaCurry from '@assets/images/welcome/chickpea-curry.webp';
import greekSalad from '@assets/images/welcome/greek-salad.webp';
import shakshuka from '@assets/images/welcome/shakshuka.webp';
import { MealCardSkeleton } from './today-skeleton';

const FIRST_STEPS_TEXT = {
  overline: 'Start here',
  title: 'Dinners, decided for you',
  message: 'One tap proposes the week, and the shopping list writes itself.',
};
const OPEN_DAY_TEXT = {
  overline: 'Meals',
  title: 'Today is open',
  message: 'Pick something for tonight, or have the week proposed for you.',
};
const TILES = [
  { image: greekSalad, rotate: '-8deg' },
  { image: shakshuka, rotate: '2deg' },
  { image: chickpeaCurry, rotate: '9deg' },
];

/** Fills a day without meals. An account that has never planned one gets first steps. */
export function NoMealsCard() {
  const styles = useStyles();
  const today = useToday();
  const openSheet = useSheet();
  const { selectDate } = useSelectedWeek();
  const hasPlanned = useStoreQuery({ key: ['hasPlanEntries'], topics: ['planEntry'], read: hasPlanEntries });

  function planCurrentWeek(): void {
    selectDate(null);
    router.navigate('/plan-week');
  }

  function pickDinner(): void {
    void openSheet((close) => <AddMealSheet cell={{ date: today, slot: 'dinner' }} onClose={close} />);
  }

  if (hasPlanned === undefined) return <MealCardSkeleton />;
  const { overline, title, message } = hasPlanned ? OPEN_DAY_TEXT : FIRST_STEPS_TEXT;

  return (
    <Card role="region" aria-label={title}>
      <View aria-hidden style={styles.tiles}>
        {TILES.map(({ image, rotate }) => (
          <Image key={rotate} source={image} alt="" style={[styles.tile, { transform: [{ rotate }] }]} />
        ))}
      </View>
      <View style={styles.body}>
        <Text variant="overline" color="mealAccent">
          {overline}
        </Text>
        <Text role="heading" variant="headingSmall">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
        <View style={styles.actions}>
          <Button
            label="Plan my week"
            icon={WandSparkles}
            size="small"
            onPress={planCurrentWeek}
            style={styles.action}
          />
          <Button label="Pick a dinner" variant="outline" size="small" onPress={pickDinner} style={styles.action} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 16,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mealTint,
  },
  tile: { width: '28%', aspectRatio: 1, borderRadius: 18, borderWidth: 1, borderColor: colors.border },
  body: { padding: 14, paddingTop: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
}));
