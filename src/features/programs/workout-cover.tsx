import { Image } from 'expo-image';
import { View } from 'react-native';
import type { WorkoutKind } from '@/api/generated/schema';
import { createThemedStyles } from '@/hooks/use-colors';
import run from '@assets/images/programs/run.webp';
import strength from '@assets/images/programs/strength.webp';

const COVERS = { run, strength };

/** The illustration at the top of a card. */
export function WorkoutCover({ kind, height }: { kind: WorkoutKind; height: number }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Image source={COVERS[kind]} alt="" contentFit="cover" style={{ height }} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.workoutTint },
}));
