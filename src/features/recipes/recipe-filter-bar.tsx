import ChefHat from 'lucide-react-native/icons/chef-hat';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Heart from 'lucide-react-native/icons/heart';
import { cuisineValues } from '@/api/generated/schema';
import { Chip } from '@/components/chip';
import { ChipScrollView } from '@/components/chip-scroll-view';
import { buildOptions } from '@/components/options';
import { useSheet } from '@/components/sheets/use-sheet';
import { CUISINE_LABELS, DIET_TAG_LABELS } from '@/domain/labels';
import type { RecipeFilters } from '@/domain/recipes/filters';
import { DietFilterSheet } from './diet-filter-sheet';
import { ActiveFilterChip, FilterChip } from './filter-chip';

const CUISINE_OPTIONS = buildOptions(cuisineValues, CUISINE_LABELS);
const PREP_OPTIONS = [10, 15, 20, 30, 45, 60].map((minutes) => ({ value: minutes, label: `Max ${minutes} min` }));

type Props = { filters: RecipeFilters; onChange: (changes: Partial<RecipeFilters>) => void };

export function RecipeFilterBar({ filters, onChange }: Props) {
  const openSheet = useSheet();

  function openDietSheet(): void {
    void openSheet((close) => (
      <DietFilterSheet initialTags={filters.dietTags} onChange={(dietTags) => onChange({ dietTags })} onClose={close} />
    ));
  }

  return (
    <ChipScrollView>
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
    </ChipScrollView>
  );
}
