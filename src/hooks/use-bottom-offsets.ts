import { atom, useAtomValue } from 'jotai';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, TAB_BAR_HEIGHT } from '@/constants/layout';

const GAP = 12;

/** The height of what floats directly above the tab bar on every tab, such as the rest timer. */
export const tabAccessoryHeightAtom = atom(0);

/** Distances from the bottom of a tab screen at which each floating layer sits, lowest first. */
type BottomOffsets = { tabBar: number; accessory: number; floatingBar: number; content: number };

export function useBottomOffsets(): BottomOffsets {
  const insets = useSafeAreaInsets();
  const accessoryHeight = useAtomValue(tabAccessoryHeightAtom);

  const tabBar = Math.max(insets.bottom, GAP);
  const accessory = tabBar + TAB_BAR_HEIGHT + GAP;
  const floatingBar = accessoryHeight > 0 ? accessory + accessoryHeight + GAP : accessory;
  return { tabBar, accessory, floatingBar, content: floatingBar + CONTROL_HEIGHT + GAP };
}
