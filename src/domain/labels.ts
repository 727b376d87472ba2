import type { Aisle, Cuisine, DietTag, MealSlot, PlanEntryStatus } from '@/api/generated/schema';

export const AISLE_LABELS: Record<Aisle, string> = {
  produce: 'Produce',
  meat_fish: 'Meat and fish',
  dairy: 'Dairy and eggs',
  bakery: 'Bakery',
  dry_goods: 'Dry goods',
  frozen: 'Frozen',
  spices: 'Spices',
  drinks: 'Drinks',
  other: 'Other',
};

export const CUISINE_LABELS: Record<Cuisine, string> = {
  american: 'American',
  british: 'British',
  caribbean: 'Caribbean',
  chinese: 'Chinese',
  french: 'French',
  greek: 'Greek',
  indian: 'Indian',
  italian: 'Italian',
  japanese: 'Japanese',
  korean: 'Korean',
  mexican: 'Mexican',
  middle_eastern: 'Middle Eastern',
  north_african: 'North African',
  spanish: 'Spanish',
  thai: 'Thai',
  turkish: 'Turkish',
  vietnamese: 'Vietnamese',
  west_african: 'West African',
  other: 'Other',
};

export const DIET_TAG_LABELS: Record<DietTag, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  pescatarian: 'Pescatarian',
  gluten_free: 'Gluten-free',
  dairy_free: 'Dairy-free',
  high_protein: 'High protein',
  low_carb: 'Low carb',
};

export const MEAL_SLOT_LABELS: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const MEAL_STATUS_LABELS: Record<PlanEntryStatus, string> = {
  planned: 'Planned',
  done: 'Done',
  skipped: 'Skipped',
  eaten_out: 'Eaten out',
};
