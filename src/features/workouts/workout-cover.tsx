import { Image } from 'expo-image';
import { View } from 'react-native';
import type { WorkoutKind } from '@/api/generated/schema';
import { RADIUS } from '@/constants/layout';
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

export function WorkoutThumbnail({ kind }: { kind: WorkoutKind }) {
  const styles = useStyles();
  return <Image source={COVERS[kind]} alt="" contentFit="cover" style={styles.thumbnail} />;
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { width: 76, height: 56, borderRadius: RADIUS.input, borderWidth: 1, borderColor: colors.border },
  frame: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.workoutTint },
}));
