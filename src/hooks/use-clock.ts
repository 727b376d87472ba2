import { useSyncExternalStore } from 'react';
import { subscribeToForeground } from '@/services/app-events';

const MINUTE_MS = 60_000;

function subscribeToMinutes(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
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

/** Evaluates `selectValue` on each full minute and on foreground, and renders only when its result changes. */
export function useClock<T extends string | number | boolean>(selectValue: (now: Date) => T): T {
  return useSyncExternalStore(subscribeToMinutes, () => selectValue(new Date()));
}
