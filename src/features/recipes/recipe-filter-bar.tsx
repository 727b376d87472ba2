import ChefHat from 'lucide-react-native/icons/chef-hat';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Heart from 'lucide-react-native/icons/heart';
import { ScrollView, StyleSheet } from 'react-native';
import { cuisineValues } from '@/api/generated/schema';
import { Chip } from '@/components/chip';
import { buildOptions } from '@/components/options';
import { useSheet } from '@/components/sheets/use-sheet';
import { GUTTER } from '@/constants/layout';
import { CUISINE_LABELS, DIET_TAG_LABELS } from '@/domain/labels';
import type { RecipeFilters } from '@/domain/recipes/filters';
import { DietFilterSheet } from './diet-filter-sheet';
import { ActiveFilterChip, FilterChip } from './filter-chip';

const CUISINE_OPTIONS = buildOptions(cuisineValues, CUISINE_LABELS);
const PREP_OPTIONS = [10, 15, 20, 30, 45, 60].map((minutes) => ({ value: minutes, label: `Max ${minutes} min` }));

type Props = { filters: RecipeFilters; onChange: (changes: Partial<RecipeFilters>) => void };

/** Scrolls from edge to edge inside a parent that has the gutter as its padding. */
export function RecipeFilterBar({ filters, onChange }: Props) {
  const openSheet = useSheet();

  function openDietSheet(): void {
    void openSheet((close) => (
      <DietFilterSheet initialTags={filters.dietTags} onChange={(dietTags) => onChange({ dietTags })} onClose={close} />
    ));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {filters.dietTags.map((tag) => (
        <ActiveFilterChip
          key={tag}
          label={DIET_TAG_LABELS[tag]}
          onRemove={() => onChange({ dietTags: filters.dietTags.filter((otherTag) => otherTag !== tag) })}
        />
      ))}
      <FilterChip
        label="Prep time"
        options={PREP_OPTIONS}
        value={filters.maxPrepMinutes}
        onChange={(maxPrepMinutes) => onChange({ maxPrepMinutes })}
      />
      <FilterChip
        label="Cuisine"
        options={CUISINE_OPTIONS}
        value={filters.cuisine}
        onChange={(cuisine) => onChange({ cuisine })}
      />
      <Chip label="Diet" trailingIcon={ChevronDown} onPress={openDietSheet} />
      <Chip
        role="checkbox"
        label="Favourites"
        icon={Heart}
        isSelected={filters.isFavouritesOnly}
        onPress={() => onChange({ isFavouritesOnly: !filters.isFavouritesOnly })}
      />
      <Chip
        role="checkbox"
        label="My recipes"
        icon={ChefHat}
        isSelected={filters.isOwnOnly}
        onPress={() => onChange({ isOwnOnly: !filters.isOwnOnly })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER },
});
