import type { LucideIcon } from 'lucide-react-native';
import Carrot from 'lucide-react-native/icons/carrot';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Fish from 'lucide-react-native/icons/fish';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Wheat from 'lucide-react-native/icons/wheat';
import type { PropsWithChildren } from 'react';
import type { Aisle } from '@/api/generated/schema';
import { ListCard } from '@/components/card';
import { Section } from '@/components/section';
import { AISLE_LABELS } from '@/domain/labels';

const AISLE_ICONS: Record<Aisle, LucideIcon> = {
  produce: Carrot,
  meat_fish: Fish,
  dairy: Milk,
  bakery: Croissant,
  dry_goods: Wheat,
  frozen: Snowflake,
  spices: Leaf,
  drinks: CupSoda,
  other: ShoppingBag,
};

export function AisleSection({ aisle, children }: PropsWithChildren<{ aisle: Aisle }>) {
  return (
    <Section title={AISLE_LABELS[aisle]} icon={AISLE_ICONS[aisle]}>
      <ListCard>{children}</ListCard>
    </Section>
  );
}
