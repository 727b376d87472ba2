import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';

const KEYBOARD_GAP = 8;

/** Holds a tab's search field and main actions under the thumb: above the tab bar, or above the open keyboard. */
export function FloatingBar({ children }: PropsWithChildren) {
  const { floatingBar } = useBottomOffsets();
  return (
    <KeyboardStickyView offset={{ opened: floatingBar - KEYBOARD_GAP }} style={[styles.bar, { bottom: floatingBar }]}>
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
