import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LogOut from 'lucide-react-native/icons/log-out';
import Pause from 'lucide-react-native/icons/pause';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { formatWeekdays } from '@/domain/programs/program-format';
import type { Enrollment } from '@/domain/records';
import { useProfile } from '@/hooks/use-profile';
import { useEnrollmentActions } from './use-enrollment-actions';

export function EnrollmentSettings({ enrollment }: { enrollment: Enrollment }) {
  const { weekStart } = useProfile();
  const { openWeekdaysSheet, changeStatus } = useEnrollmentActions();
  return (
    <Section title="Your schedule">
      <ListCard>
        <ListRow
          icon={CalendarDays}
          area="workout"
          title="Training days"
          subtitle={formatWeekdays(enrollment.trainingWeekdays, weekStart)}
          onPress={() => openWeekdaysSheet(enrollment)}
        />
        {enrollment.status === 'active' && (
          <ListRow
            icon={Pause}
            area="workout"
            title="Pause program"
            subtitle="Off Today until you resume"
            trailing={false}
            onPress={() => changeStatus(enrollment, 'paused')}
          />
        )}
        <ListRow
          icon={LogOut}
          area="workout"
          title="Leave program"
          subtitle="Your workouts stay in your history"
          trailing={false}
          onPress={() => changeStatus(enrollment, 'left')}
        />
      </ListCard>
    </Section>
  );
}
