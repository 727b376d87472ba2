import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { WorkoutHeader, type WorkoutHeaderProps } from './workout-header';

/** The layout of a workout on Today and Train. `children` are its buttons. */
export function WorkoutCard({ children, ...header }: PropsWithChildren<WorkoutHeaderProps>) {
  return (
    <Card isPadded role="group" aria-label={header.title}>
      <WorkoutHeader {...header} />
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
