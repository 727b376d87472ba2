import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WorkoutKind } from '@/api/generated/schema';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { WORKOUT_ICONS } from './workout-icons';

export type WorkoutHeaderProps = { kind: WorkoutKind; overline: string; title: string; subtitle: string };

/** The top of a workout's card. `children` appear under the subtitle. */
export function WorkoutHeader({ kind, overline, title, subtitle, children }: PropsWithChildren<WorkoutHeaderProps>) {
  return (
    <View style={styles.header}>
      <IconTile icon={WORKOUT_ICONS[kind]} area="workout" size={52} />
      <View style={styles.text}>
        <Text variant="overline" color="workoutAccent">
          {overline}
        </Text>
        <Text role="heading" variant="headingSmall" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {subtitle}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
