import { useState, type ReactNode, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';

// Keeps the error message under the focused field visible too.
const FIELD_CLEARANCE = 48;

type Props = Pick<ScrollViewProps, 'children' | 'onScroll' | 'onContentSizeChange'> & {
  footer?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
};

/** The body of a stack screen. The focused field and the pinned `footer` stay above the keyboard. */
export function StackScrollView({ footer, children, ...props }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        {...props}
        contentContainerStyle={[styles.content, { paddingBottom: GUTTER + (footer ? 0 : insets.bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: 20, padding: GUTTER },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
