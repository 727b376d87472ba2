import { useSyncExternalStore } from 'react';
import { subscribeToForeground } from '@/services/app-events';

const MINUTE_MS = 60_000;
// A timer's seconds do not start on the clock's full seconds, so it is checked several times in each.
const TIMER_TICK_MS = 200;

function subscribeToTicks(intervalMs: number, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = intervalMs - (Date.now() % intervalMs);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  const unsubscribe = subscribeToForeground(listener);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

const subscribeToMinutes = (listener: () => void) => subscribeToTicks(MINUTE_MS, listener);
const subscribeToTimerTicks = (listener: () => void) => subscribeToTicks(TIMER_TICK_MS, listener);

/** Evaluates `selectValue` on each full minute and on foreground, and renders only when its result changes. */
export function useClock<T extends string | number | boolean>(selectValue: (now: Date) => T): T {
  return useSyncExternalStore(subscribeToMinutes, () => selectValue(new Date()));
}

/** Like `useClock`, for a display that counts seconds. */
export function useSecondClock<T extends string | number | boolean>(selectValue: (now: Date) => T): T {
  return useSyncExternalStore(subscribeToTimerTicks, () => selectValue(new Date()));
}
