import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WorkoutKind } from '@/api/generated/schema';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { WORKOUT_ICONS } from './workout-icons';

type Props = PropsWithChildren<{ kind: WorkoutKind; overline: string; title: string; subtitle: string }>;

/** The layout of a workout on Today and Train. `children` are its buttons. */
export function WorkoutCard({ kind, overline, title, subtitle, children }: Props) {
  return (
    <Card isPadded role="group" aria-label={title}>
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
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
