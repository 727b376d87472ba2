export { CookingScreen as default } from '@/features/cooking/cooking-screen';
