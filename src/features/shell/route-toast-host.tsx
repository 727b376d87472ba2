import { usePathname } from 'expo-router';
import { ToastHost } from '@/components/toast-host';
import { FOOTER_CLEARANCE } from '@/constants/layout';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';

/** Shows toasts above the tab bar, a tab's floating bar or a stack screen's footer. */
export function RouteToastHost() {
  const pathname = usePathname();
  const { tabBar, floatingBar, content } = useBottomOffsets();
  const offsetsByTabPath: Record<string, number> = {
    '/': floatingBar,
    '/meals': content,
    '/shop': content,
    '/train': content,
    '/progress': floatingBar,
  };
  return <ToastHost offset={offsetsByTabPath[pathname] ?? tabBar + FOOTER_CLEARANCE} />;
}
