import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { moveRow, type DraftRow } from '@/domain/recipes/draft-rows';

export type EditorScrollRef = AnimatedRef<KeyboardAwareScrollViewRef>;

export type ReorderListProps<Item> = {
  rows: DraftRow<Item>[];
  /** Scrolls while a row is dragged to its edge. */
  scrollRef: EditorScrollRef;
  getLabel: (item: Item) => string;
  onReorder: (rows: DraftRow<Item>[]) => void;
};

/** Each row has a drag handle, and arrows that do the same. */
export function ReorderList<Item>({ rows, scrollRef, getLabel, onReorder }: ReorderListProps<Item>) {
  function renderRow({ item: row, index }: { item: DraftRow<Item>; index: number }) {
    const label = getLabel(row.item);
    return (
      <Card style={styles.row}>
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon icon={GripVertical} color="textSecondary" />
          </View>
        </Sortable.Handle>
        <Text weight="bold" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <IconButton
          icon={ChevronUp}
          label={`Move up: ${label}`}
          disabled={index === 0}
          onPress={() => onReorder(moveRow(rows, row, index - 1))}
        />
        <IconButton
          icon={ChevronDown}
          label={`Move down: ${label}`}
          disabled={index === rows.length - 1}
          onPress={() => onReorder(moveRow(rows, row, index + 1))}
        />
      </Card>
    );
  }

  return (
    <Sortable.Grid
      data={rows}
      renderItem={renderRow}
      onDragEnd={({ data }) => onReorder(data)}
      rowGap={6}
      customHandle
      dragActivationDelay={0}
      // Activation takes a frame, in which a quick finger would exceed the default offset.
      dragActivationFailOffset={Infinity}
      overDrag="vertical"
      activeItemScale={1.03}
      activeItemShadowOpacity={0}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      hapticsEnabled
      scrollableRef={scrollRef}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  handle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
