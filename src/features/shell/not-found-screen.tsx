import { router } from 'expo-router';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';

export function NotFoundScreen() {
  return (
    <EmptyState illustration="plan" title="That link leads nowhere" message="Your week is one tap away.">
      <Button label="Open Today" onPress={() => router.replace('/')} />
    </EmptyState>
  );
}
