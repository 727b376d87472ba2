import { getUnixTime } from 'date-fns/getUnixTime';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { speak, stop as stopSpeech } from 'expo-speech';
import { useEffect, useEffectEvent } from 'react';
import { RUN_CLOCK } from '@/database/repositories/runs';
import { findCueIndex, formatCue } from '@/domain/runs/cues';
import { getClockStatus, getRunProgress, listIntervalEndTimesSec } from '@/domain/runs/run-clock';
import { useSecondClock } from '@/hooks/use-clock';
import { useLocalValue } from '@/hooks/use-local-value';
import { useServices } from '@/services/services-context';
import { replaceRunAlerts } from './run-alerts';
import { useGuidedRun, type GuidedRun } from './use-guided-run';
import { IS_VOICE_ENABLED } from './voice-setting';

// Timers run only in the foreground. There each alert is withdrawn this early, because the spoken cue replaces it.
const ALERT_LEAD_SEC = 2;
// On iOS the app's own audio session stops the member's music. The system's session ducks it for the cue instead.
const SPEECH_OPTIONS = { language: 'en-GB', useApplicationAudioSession: false };

/** Gives the cues and schedules the alerts of a run, on whichever screen the member is. */
export function RunGuidance() {
  const { reminderNotifier } = useServices();
  const sessionId = useLocalValue(RUN_CLOCK)?.sessionId ?? null;
  const run = useGuidedRun(sessionId);
  const isRunning = run?.session.status === 'in_progress' && getClockStatus(run.clock) === 'running';
  const isStopped = sessionId !== null && run !== undefined && !isRunning;

  useEffect(() => {
    if (isStopped) replaceRunAlerts(reminderNotifier, []);
  }, [isStopped, reminderNotifier]);

  return isRunning ? <ActiveGuidance run={run} /> : null;
}

function ActiveGuidance({ run }: { run: GuidedRun }): null {
  useRunAlerts(run);
  useRunCues(run);
  return null;
}

function useRunAlerts({ intervals, clock }: GuidedRun): void {
  const { reminderNotifier } = useServices();
  const firstAlertIndex = useSecondClock(
    (now) => getRunProgress(intervals, clock, getUnixTime(now) + ALERT_LEAD_SEC).intervalIndex
  );

  useEffect(() => {
    replaceRunAlerts(reminderNotifier, listIntervalEndTimesSec(intervals, clock).slice(firstAlertIndex));
  }, [reminderNotifier, intervals, clock, firstAlertIndex]);
}

function useRunCues({ intervals, clock }: GuidedRun): void {
  const isVoiceEnabled = useLocalValue(IS_VOICE_ENABLED);
  const cueIndex = useSecondClock((now) => findCueIndex(intervals, clock, getUnixTime(now)));

  const playCue = useEffectEvent((index: number) => {
    const isRunStarting = intervals[index]?.activity === 'run';
    void notificationAsync(isRunStarting ? NotificationFeedbackType.Warning : NotificationFeedbackType.Success);
    // Speech queues, so after a skip the previous cue would otherwise be finished first.
    if (isVoiceEnabled) void stopSpeech().then(() => speak(formatCue(intervals, index), SPEECH_OPTIONS));
  });

  useEffect(() => {
    if (cueIndex !== -1) playCue(cueIndex);
  }, [cueIndex]);
}
