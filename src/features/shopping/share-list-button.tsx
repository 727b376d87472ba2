import Share from 'lucide-react-native/icons/share';
import { IconButton } from '@/components/icon-button';
import { formatShoppingList } from '@/domain/shopping/line-format';
import { isStillToBuy } from '@/domain/shopping/shopping-list';
import { useProfile } from '@/hooks/use-profile';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/services/services-context';
import { useShoppingList, type ShoppingList } from './use-shopping-list';

export function ShareListButton() {
  const list = useShoppingList();
  const { units } = useProfile();
  const { sharing } = useServices();
  const showToast = useToast();

  function shareList({ lines, week }: ShoppingList): Promise<void> {
    return sharing
      .shareText(formatShoppingList(lines, week, units))
      .catch(() => showToast({ message: 'Sharing did not open. Try again.' }));
  }

  if (!list?.lines.some(isStillToBuy)) return null;
  return <IconButton icon={Share} label="Share list" onPress={() => shareList(list)} />;
}
