import { useSheet } from '@/components/sheets/use-sheet';
import { useToday } from '@/hooks/use-today';
import { CheckInSheet } from './check-in-sheet';

/** Returns the function that opens today's check-in, from which earlier days are reached. */
export function useCheckInSheet(): () => void {
  const openSheet = useSheet();
  const today = useToday();
  return () => void openSheet((close) => <CheckInSheet initialDate={today} onClose={close} />);
}
