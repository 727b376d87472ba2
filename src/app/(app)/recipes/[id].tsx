export { RecipeScreen as default } from '@/features/recipes/recipe-screen';
