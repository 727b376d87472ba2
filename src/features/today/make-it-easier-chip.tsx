import Feather from 'lucide-react-native/icons/feather';
import { Chip } from '@/components/chip';
import { useSheet } from '@/components/sheets/use-sheet';
import { applyLowEffortDay } from '@/database/repositories/low-effort-day';
import type { LowEffortDay } from '@/domain/today/low-effort-day';
import { isTiredOrSore } from '@/domain/today/low-energy';
import { useCheckIn } from '@/features/check-in/use-check-in';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { MakeItEasierSheet } from './make-it-easier-sheet';

/** `onSwap` is the next step when there is nothing to propose. */
export function MakeItEasierChip({ onSwap }: { onSwap: () => void }) {
  const today = useToday();
  const write = useWrite();
  const openSheet = useSheet();
  const checkIn = useCheckIn(today);
  const { weekStart } = useProfile();

  async function offerEasierDay(): Promise<void> {
    const result = await openSheet<LowEffortDay | 'swap'>((close) => (
      <MakeItEasierSheet onAccept={close} onSwap={() => close('swap')} />
    ));
    if (result === 'swap') return onSwap();
    if (!result) return;
    await write((writer) => applyLowEffortDay(writer, result, { today, weekStart }), {
      undoMessage: 'Today is lighter now',
    });
  }

  return (
    <Chip
      label="Make it easier"
      icon={Feather}
      isSelected={checkIn ? isTiredOrSore(checkIn) : false}
      onPress={offerEasierDay}
    />
  );
}
