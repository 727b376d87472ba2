import Plus from 'lucide-react-native/icons/plus';
import { Card, ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheets/sheet';
import type { WorkoutSession } from '@/domain/records';
import { BLANK_WORKOUT, buildRepeatTemplate, type WorkoutTemplate } from '@/domain/training/workout-sessions';
import { useToday } from '@/hooks/use-today';
import { SessionRow } from './session-row';

type Props = { recentSessions: WorkoutSession[]; onChoose: (template: WorkoutTemplate) => void };

export function StartWorkoutSheet({ recentSessions, onChoose }: Props) {
  const today = useToday();
  return (
    <Sheet title="Start a workout">
      <Card>
        <ListRow
          icon={Plus}
          area="workout"
          title="Blank workout"
          subtitle="Pick exercises as you go"
          onPress={() => onChoose(BLANK_WORKOUT)}
        />
      </Card>
      <Section title="Repeat one of your own">
        <ListCard>
          {recentSessions.map((session) => (
            <SessionRow
              key={session.id}
              session={session}
              today={today}
              onPress={() => onChoose(buildRepeatTemplate(session))}
            />
          ))}
        </ListCard>
      </Section>
    </Sheet>
  );
}
