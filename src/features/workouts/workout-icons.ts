import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import type { WorkoutKind } from '@/api/generated/schema';

export const WORKOUT_ICONS: Record<WorkoutKind, LucideIcon> = { strength: Dumbbell, run: Footprints };
