export { WorkoutScreen as default } from '@/features/workouts/workout-screen';
