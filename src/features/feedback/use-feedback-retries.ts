import { useEffect } from 'react';
import { useAccount } from '@/hooks/use-account';
import { flushFeedbackQueue } from './feedback-queue';

/** Sends queued feedback after each complete sync, which shows that the server can be reached. */
export function useFeedbackRetries(): void {
  const { store, apiClient, syncEngine } = useAccount();

  useEffect(() => {
    function flushQueueWhenIdle(): void {
      if (syncEngine.getState().status === 'idle') void flushFeedbackQueue(store, apiClient);
    }

    flushQueueWhenIdle();
    return syncEngine.subscribe(flushQueueWhenIdle);
  }, [store, apiClient, syncEngine]);
}
