import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { MAX_SETS_PER_EXERCISE } from '@/domain/training/set-limits';
import { formatRowName, type SetRow } from '@/domain/training/set-rows';
import { createThemedStyles } from '@/hooks/use-colors';
import type { SetRowActions } from './use-set-rows';
import { useStopwatch } from './use-stopwatch';

type Props = { exerciseName: string; rows: SetRow[]; hasStopwatch: boolean; actions: SetRowActions };

export function SetTableFooter({ exerciseName, rows, hasStopwatch, actions }: Props) {
  const styles = useStyles();
  const timeSet = useStopwatch(exerciseName, actions);
  const nextRow = rows.find((row) => !row.savedSet);

  return (
    <View style={styles.footer}>
      {rows.length < MAX_SETS_PER_EXERCISE && (
        <FooterAction icon={Plus} label="Add set" onPress={() => actions.insertRow(rows.length, false)} />
      )}
      {hasStopwatch && nextRow && (
        <FooterAction icon={Timer} label={`Time ${formatRowName(nextRow)}`} onPress={() => timeSet(nextRow)} />
      )}
    </View>
  );
}

function FooterAction({ icon, label, onPress }: { icon: LucideIcon; label: string; onPress: () => unknown }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon icon={icon} size={16} />
      <Text variant="bodySmall" weight="bold">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.surfaceMuted },
  action: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
}));
