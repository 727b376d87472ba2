import { MAX_REST_DURATION_SEC } from './set-limits';

export const REST_STEP_SEC = 15;

/** Holds timestamps, because JavaScript timers stop in the background. */
export type RestTimer = { sessionId: string; startedAt: number; endsAt: number };

export function buildRestTimer(sessionId: string, startedAt: number, durationSec: number): RestTimer {
  return { sessionId, startedAt, endsAt: startedAt + durationSec * 1000 };
}

export function calculateRemainingSec({ endsAt }: RestTimer, now: number): number {
  return Math.max(0, Math.ceil((endsAt - now) / 1000));
}

/** Adds one step, up to the longest rest from `now`. */
export function extendRestTimer(timer: RestTimer, now: number): RestTimer {
  return { ...timer, endsAt: Math.min(timer.endsAt + REST_STEP_SEC * 1000, now + MAX_REST_DURATION_SEC * 1000) };
}

/** Returns null when the rest has already lasted `durationSec`. */
export function resizeRestTimer(
  { sessionId, startedAt }: RestTimer,
  durationSec: number,
  now: number
): RestTimer | null {
  const timer = buildRestTimer(sessionId, startedAt, durationSec);
  return timer.endsAt > now ? timer : null;
}
