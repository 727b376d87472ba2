import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '@/constants/layout';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';

/** The body of a tab, which scrolls clear of everything that floats above it. */
export function TabScrollView({ contentContainerStyle, ...props }: ComponentProps<typeof ScrollView>) {
  const offsets = useBottomOffsets();
  return (
    <ScrollView
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom: offsets.content }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingHorizontal: GUTTER, paddingTop: 12 },
});
