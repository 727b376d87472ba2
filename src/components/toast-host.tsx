import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FOOTER_CLEARANCE, MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';
import { toastAtom } from '@/hooks/use-toast';
import { Text } from './text';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 6000;

/** `offset` is the distance from the bottom of the window that clears the screen's own controls. */
export function ToastHost({ offset = 0 }: { offset?: number }) {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  if (!toast) return null;
  const bottom = keyboardHeight > 0 ? keyboardHeight + FOOTER_CLEARANCE : offset;
  return (
    <TrueSheetOverlay>
      <Animated.View role="status" entering={FadeIn.duration(120)} style={[styles.toast, { bottom }]}>
        <Text variant="bodySmall" weight="bold" color="onTabBar" numberOfLines={3} style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text weight="black" color="primary">
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </TrueSheetOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 14 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 16 },
}));
