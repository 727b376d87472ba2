export { ImportScreen as default } from '@/features/workout-import/import-screen';
