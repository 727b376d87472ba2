import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Users from 'lucide-react-native/icons/users';
import { ListRow } from '@/components/list-row';
import { Stepper } from '@/components/stepper';
import { Toggle } from '@/components/toggle';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/limits';
import type { Profile } from '@/domain/records';

type Props = { profile: Profile; onChange: (fields: Partial<Profile>) => void };

export function ServingsRow({ profile, onChange }: Props) {
  return (
    <ListRow
      title="Usual servings"
      icon={Users}
      trailing={
        <Stepper
          label="usual servings"
          value={profile.defaultServings}
          min={MIN_SERVINGS}
          max={MAX_SERVINGS}
          onChange={(defaultServings) => onChange({ defaultServings })}
        />
      }
    />
  );
}

export function GymAccessRow({ profile, onChange }: Props) {
  return (
    <ListRow
      title="Gym access"
      subtitle={profile.gymAccess ? 'Programs use weights' : 'Programs need no equipment'}
      icon={Dumbbell}
      area="workout"
      trailing={
        <Toggle label="Gym access" value={profile.gymAccess} onChange={(gymAccess) => onChange({ gymAccess })} />
      }
    />
  );
}
