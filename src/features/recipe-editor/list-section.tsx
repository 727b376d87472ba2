import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import { Fragment, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/card';
import { Chip } from '@/components/chip';
import { Section } from '@/components/section';
import type { DraftRow } from '@/domain/recipes/draft-rows';
import { ReorderList, type ReorderListProps } from './reorder-list';

type Props<Item> = PropsWithChildren<ReorderListProps<Item>> & {
  title: string;
  icon: LucideIcon;
  renderRow: (row: DraftRow<Item>, index: number) => ReactNode;
};

/** An editable list with a reordering mode. `children` is the field that adds rows. */
export function ListSection<Item>({ title, icon, renderRow, children, ...listProps }: Props<Item>) {
  const [isReordering, setIsReordering] = useState(false);
  const { rows } = listProps;

  const modeToggle = rows.length > 1 && (
    <Chip
      label={isReordering ? 'Done' : 'Reorder'}
      aria-label={`${isReordering ? 'Done reordering' : 'Reorder'} ${title.toLowerCase()}`}
      icon={isReordering ? Check : ArrowUpDown}
      isSelected={isReordering}
      onPress={() => setIsReordering(!isReordering)}
      style={styles.modeToggle}
    />
  );

  return (
    <Section title={title} icon={icon} trailing={modeToggle}>
      {/* Always mounted, because auto-scroll learns the scroll offset only from scroll events. */}
      <View style={!isReordering && styles.hidden}>
        <ReorderList {...listProps} rows={isReordering ? rows : []} />
      </View>
      {!isReordering && rows.length > 0 && (
        <ListCard>
          {rows.map((row, index) => (
            <Fragment key={row.key}>{renderRow(row, index)}</Fragment>
          ))}
        </ListCard>
      )}
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  // The heading keeps its height when the toggle appears.
  modeToggle: { marginVertical: -6 },
});
