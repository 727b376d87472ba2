import { atom, useAtom } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as z from 'zod/v3';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Text } from '@/components/text';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { buildDistanceSchema } from '@/domain/runs/distance-input';
import type { RunProgress } from '@/domain/runs/run-clock';
import { formatClockDuration } from '@/domain/training/measure-format';
import { DISTANCE_UNITS } from '@/domain/training/measure-units';
import { IntervalTimeline } from '@/features/programs/interval-timeline';
import { WorkoutCover } from '@/features/workouts/workout-cover';
import { useProfile } from '@/hooks/use-profile';
import type { GuidedRun } from './use-guided-run';
import { useRunActions } from './use-run-actions';

// On a shorter phone the cover would push the field off the screen.
const MIN_COVER_WINDOW_HEIGHT = 760;

// Keeps the typed distance while the member visits another screen.
const draftAtom = atom<{ sessionId: string; distance: string } | null>(null);

type Props = { run: GuidedRun; progress: RunProgress; onContinue: () => unknown; onDiscard: () => unknown };

export function RunResultForm({ run, progress, onContinue, onDiscard }: Props) {
  const { height } = useWindowDimensions();
  const profile = useProfile();
  const { saveRun } = useRunActions(run);
  const [draft, setDraft] = useAtom(draftAtom);
  const sessionId = run.session.id;
  const schema = z.object({ distance: buildDistanceSchema(profile) });
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { distance: draft?.sessionId === sessionId ? draft.distance : '' },
    listeners: { onChange: ({ formApi }) => setDraft({ sessionId, ...formApi.state.values }) },
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => saveRun(schema.parse(value).distance),
  });

  const footer = (
    <form.AppForm>
      <form.SubmitButton label="Save run" variant="workout" />
    </form.AppForm>
  );

  return (
    <StackScrollView footer={footer}>
      <Card>
        {height >= MIN_COVER_WINDOW_HEIGHT && <WorkoutCover kind="run" height={130} />}
        <View style={styles.result}>
          <View accessible>
            <Text variant="overline" color="workoutAccent">
              Time, walks included
            </Text>
            <Text weight="black" isTabular maxFontSizeMultiplier={MAX_FONT_SCALES.fixedSize} style={styles.time}>
              {formatClockDuration(progress.elapsedSec)}
            </Text>
          </View>
          <IntervalTimeline intervals={run.intervals} positionSec={progress.positionSec} />
        </View>
      </Card>
      <form.AppField name="distance">
        {(field) => (
          <field.TextField
            label={`Distance (${DISTANCE_UNITS[profile.units]})`}
            hint="Optional. Include the walks."
            inputMode="decimal"
          />
        )}
      </form.AppField>
      <View style={styles.actions}>
        {progress.remainingSec > 0 && <Button label="Keep going" variant="outline" size="small" onPress={onContinue} />}
        <Button label="Discard run" icon={Trash} variant="destructive" size="small" onPress={onDiscard} />
      </View>
    </StackScrollView>
  );
}

const styles = StyleSheet.create({
  result: { gap: 8, padding: 14 },
  time: { fontSize: 56, lineHeight: 62, letterSpacing: -2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8, marginTop: 'auto' },
});
