import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { range } from 'remeda';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { ListCard } from './card';

type BlockProps = { width?: DimensionValue; height?: number; style?: StyleProp<ViewStyle> };

/** Announces its placeholder blocks as one loading indicator. */
export function Skeleton({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, style]}>
      {children}
    </View>
  );
}

export function SkeletonBlock({ width, height, style }: BlockProps) {
  const colors = useColors();
  return <View style={[{ width, height, borderRadius: RADIUS.input, backgroundColor: colors.surfaceMuted }, style]} />;
}

/** The placeholder of a `Section` that holds a `ListCard`. */
export function ListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton>
      <SkeletonBlock width={140} height={32} />
      <ListCard>
        {range(0, rowCount).map((index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={index % 2 === 0 ? '55%' : '40%'} height={18} />
            <SkeletonBlock width={48} height={22} />
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 8 },
  row: {
    height: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
  },
});
