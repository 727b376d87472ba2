import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { useSheet } from '@/components/sheets/use-sheet';
import type { NextSession } from '@/domain/programs/next-session';
import { ProgramDaySheet } from './program-day-sheet';

type SessionChoice = 'start' | 'swap';

/** Returns the function that shows a session's exercises and resolves to the action that the member chose. */
export function useNextSessionSheet(): (nextSession: NextSession) => Promise<SessionChoice | undefined> {
  const openSheet = useSheet();
  return ({ programDay, version }) =>
    openSheet<SessionChoice>((close) => (
      <ProgramDaySheet
        programDay={programDay}
        version={version}
        footer={
          <View style={styles.actions}>
            <Button label="Swap" icon={ArrowLeftRight} variant="outline" onPress={() => close('swap')} />
            <Button label="Start" icon={Play} variant="workout" onPress={() => close('start')} style={styles.fill} />
          </View>
        }
      />
    ));
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
});
