import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FORM_BEHAVIOUR, useAppForm } from '@/components/form/use-app-form';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Text } from '@/components/text';
import { buildDistanceSchema } from '@/domain/runs/distance-input';
import type { RunProgress } from '@/domain/runs/run-clock';
import { formatClockDuration } from '@/domain/training/measure-format';
import { DISTANCE_UNITS } from '@/domain/training/measure-units';
import { IntervalTimeline } from '@/features/programs/interval-timeline';
import { useProfile } from '@/hooks/use-profile';
import type { GuidedRun } from './use-guided-run';
import { useRunActions } from './use-run-actions';

type Props = { run: GuidedRun; progress: RunProgress; onContinue: () => unknown; onDiscard: () => unknown };

export function RunResultForm({ run, progress, onContinue, onDiscard }: Props) {
  const profile = useProfile();
  const { saveRun } = useRunActions(run);
  const schema = z.object({ distance: buildDistanceSchema(profile) });
  const form = useAppForm({
    ...FORM_BEHAVIOUR,
    defaultValues: { distance: '' },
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
      <Card isPadded>
        <View accessible>
          <Text variant="overline" color="workoutAccent">
            Time, walks included
          </Text>
          <Text weight="black" isTabular maxFontSizeMultiplier={1.2} style={styles.time}>
            {formatClockDuration(progress.elapsedSec)}
          </Text>
        </View>
        <IntervalTimeline intervals={run.intervals} positionSec={progress.positionSec} />
      </Card>
      <form.AppField name="distance">
        {(field) => (
          <field.TextField
            label={`Distance (${DISTANCE_UNITS[profile.units]})`}
            hint="Optional. Count the whole outing, walks included."
            inputMode="decimal"
          />
        )}
      </form.AppField>
      <View style={styles.actions}>
        {progress.remainingSec > 0 && <Button label="Keep going" variant="outline" size="small" onPress={onContinue} />}
        <Button label="Discard run" variant="plain" size="small" onPress={onDiscard} />
      </View>
    </StackScrollView>
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 56, lineHeight: 62, letterSpacing: -2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8, marginTop: 'auto' },
});
