import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ListRow } from '@/components/list-row';
import { Stepper } from '@/components/stepper';
import { Toggle } from '@/components/toggle';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/limits';
import type { Profile } from '@/domain/records';

const MIN_TITLE_WIDTH = 140;

export type ProfileRowProps = { profile: Profile; onChange: (fields: Partial<Profile>) => void };

/** On a narrow phone or with large text, the stepper wraps under the title. */
export function ServingsRow({ profile, onChange }: ProfileRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.wrappingRow}>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}>
        <ListRow title="Usual servings" icon={Users} />
      </View>
      <View style={styles.stepper}>
        <Stepper
          label="usual servings"
          value={profile.defaultServings}
          min={MIN_SERVINGS}
          max={MAX_SERVINGS}
          onChange={(defaultServings) => onChange({ defaultServings })}
        />
      </View>
    </View>
  );
}

export function GymAccessRow({ profile, onChange }: ProfileRowProps) {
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

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  stepper: { paddingVertical: 8, paddingRight: 14 },
});
