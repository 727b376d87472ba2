import { groupBy } from 'remeda';
import type { RecordType } from '@/domain/records';

type TypeGroup<Item> = { type: RecordType; items: Item[]; ids: string[] };

export function groupByType<Item extends { type: RecordType; id: string }>(items: Item[]): TypeGroup<Item>[] {
  return Object.values(groupBy(items, (item): string => item.type)).map((group) => ({
    type: group[0].type,
    items: group,
    ids: group.map((item) => item.id),
  }));
}
