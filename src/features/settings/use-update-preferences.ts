import { updateProfile } from '@/database/repositories/profiles';
import { moveShoppingItemsToWeekStart } from '@/database/repositories/shopping-items';
import type { Profile } from '@/domain/records';
import { useWrite } from '@/hooks/use-write';

export function useUpdatePreferences(): (fields: Partial<Profile>) => void {
  const write = useWrite();
  return (fields) =>
    void write(async (writer) => {
      await updateProfile(writer, fields);
      // Manual items and checks are keyed by the first day of their week.
      if (fields.weekStart !== undefined) await moveShoppingItemsToWeekStart(writer, fields.weekStart);
    });
}
