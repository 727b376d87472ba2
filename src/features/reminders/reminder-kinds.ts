import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReminderKind } from '@/api/generated/schema';
import type { Area } from '@/constants/colors';

type KindPresentation = { label: string; dueTitle: string; icon: LucideIcon; area: Area };

export const REMINDER_KINDS: Record<ReminderKind, KindPresentation> = {
  meal: { label: 'Meal', dueTitle: 'Time for a meal', icon: Utensils, area: 'meal' },
  workout: { label: 'Workout', dueTitle: 'A workout, if it suits', icon: Dumbbell, area: 'workout' },
  checkin: { label: 'Check-in', dueTitle: 'A moment to check in', icon: Moon, area: 'checkIn' },
};
