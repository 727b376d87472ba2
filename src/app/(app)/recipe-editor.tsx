export { RecipeEditorScreen as default } from '@/features/recipe-editor/recipe-editor-screen';
