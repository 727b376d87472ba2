import { TrueSheet } from '@lodev09/react-native-true-sheet';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { GUTTER, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { OpenedSheetContext } from './use-sheet';

// True Sheet does not report every dismissal, such as one before the sheet has appeared, and `useSheet` waits for it.
const DISMISS_TIMEOUT_MS = 2000;

export type SheetProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** Stays under the title while the content scrolls, such as a search field. */
  header?: ReactNode;
  /** Stays at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height instead of the content's, for results that change while typing. */
  isTall?: boolean;
  /** Replaces the default dismissal by swipe, back button and close button. */
  onDismissRequest?: () => void;
}>;

/** The root of every element that `useSheet` opens. */
export function Sheet({ title, subtitle, header, footer, isTall, onDismissRequest, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<TrueSheet>(null);
  const scrollRef = useRef<ScrollView>(null);
  const { isClosing, handleDismissed } = use(OpenedSheetContext) ?? {};

  useEffect(() => {
    if (!isClosing) return;
    void sheetRef.current?.dismiss();
    const timer = setTimeout(() => handleDismissed?.(), DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isClosing, handleDismissed]);

  const headerElement = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <Text role="heading" variant="heading" numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="bodySmall"
              color="textSecondary"
              numberOfLines={4}
              maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
            >
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton
          icon={X}
          label="Close"
          color="textSecondary"
          onPress={onDismissRequest ?? (() => sheetRef.current?.dismiss())}
        />
      </View>
      {header}
    </View>
  );
  const footerElement = (
    <View
      style={[
        styles.footer,
        { paddingBottom: insets.bottom + 12, backgroundColor: colors.background, borderColor: colors.divider },
        isClosing && styles.inert,
      ]}
    >
      {footer}
    </View>
  );

  return (
    <TrueSheet
      ref={sheetRef}
      initialDetentIndex={0}
      detents={[isTall ? 1 : 'auto']}
      maxContentHeight={height - insets.top - 12}
      insetAdjustment="never"
      cornerRadius={RADIUS.sheet}
      backgroundColor={colors.background}
      grabberOptions={{ width: 56, height: 4, topMargin: 10, color: colors.borderMuted, adaptive: false }}
      accessibilityOptions={{ paneTitle: title }}
      dismissible={!onDismissRequest}
      onDismissAttempt={onDismissRequest}
      onDidDismiss={handleDismissed}
      scrollableRef={scrollRef}
      header={headerElement}
      footer={footer ? footerElement : undefined}
      footerOptions={{ position: 'absolute', keyboardOffset: -insets.bottom }}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        style={isClosing && styles.inert}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? 16 : insets.bottom + 16 }]}
      >
        {children}
      </ScrollView>
    </TrueSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 20, paddingBottom: 12 },
  titleRow: { flexDirection: 'row', marginRight: -10 },
  title: { flex: 1, paddingTop: 8 },
  content: { gap: 16, paddingHorizontal: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 12, borderTopWidth: 1 },
  // A second tap during the closing animation must not repeat the action.
  inert: { pointerEvents: 'none' },
});
