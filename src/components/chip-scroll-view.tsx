import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '@/constants/layout';

/** One row of chips that scrolls from edge to edge, inside a parent that has the gutter as its padding. */
export function ChipScrollView({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER },
});
