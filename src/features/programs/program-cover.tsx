import { Image } from 'expo-image';
import { View } from 'react-native';
import type { Program } from '@/api/generated/schema';
import { getProgramKind } from '@/domain/programs/enrollments';
import { createThemedStyles } from '@/hooks/use-colors';
import run from '@assets/images/programs/run.webp';
import strength from '@assets/images/programs/strength.webp';

const COVERS = { run, strength };

/** The illustration at the top of a program's card. */
export function ProgramCover({ program, height }: { program: Program; height: number }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Image source={COVERS[getProgramKind(program)]} alt="" contentFit="cover" style={{ height }} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.workoutTint },
}));
