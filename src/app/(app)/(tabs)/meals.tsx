export { MealsScreen as default } from '@/features/meal-plan/meals-screen';
