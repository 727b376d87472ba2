import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { View } from 'react-native';
import { sortBy } from 'remeda';
import { ListCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { normaliseName } from '@/domain/names';
import type { PantryItem } from '@/domain/records';
import { formatRecipeNames } from '@/domain/shopping/line-format';
import type { ShoppingLine } from '@/domain/shopping/shopping-list';
import { CoveredIngredientRow } from '@/features/pantry/covered-ingredient-row';
import { usePantryItems } from '@/features/pantry/use-pantry-items';
import { usePantrySheets } from '@/features/pantry/use-pantry-sheets';
import { createThemedStyles } from '@/hooks/use-colors';

/** The lines that the pantry covers, collapsed until tapped. */
export function HaveSection({ lines }: { lines: ShoppingLine[] }) {
  const styles = useStyles();
  const pantryItems = usePantryItems();
  const [isExpanded, setIsExpanded] = useState(false);
  const uncertainCount = lines.filter(({ coverage }) => coverage === 'check_amount').length;

  return (
    <View role="region" aria-label="Have" style={styles.section}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <Icon icon={PackageCheck} color="workoutAccent" />
        <Text weight="bold" color="workoutAccent" style={styles.title}>
          {`Have (${lines.length})`}
        </Text>
        {uncertainCount > 0 && <Text variant="bodySmall" color="workoutAccent">{`${uncertainCount} to check`}</Text>}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="workoutAccent" />
      </Touchable>
      {isExpanded && pantryItems && <HaveList lines={lines} pantryItems={pantryItems} />}
    </View>
  );
}

function HaveList({ lines, pantryItems }: { lines: ShoppingLine[]; pantryItems: PantryItem[] }) {
  const { openEditSheet } = usePantrySheets();
  const sortedLines = sortBy(
    lines,
    ({ coverage }) => coverage !== 'check_amount',
    ({ key }) => key
  );

  // Correcting the pantry is how a line gets back on the list.
  function editPantryItem(line: ShoppingLine): void {
    const item = pantryItems.find(({ name, qty }) => qty !== 0 && normaliseName(name) === normaliseName(line.name));
    if (item) openEditSheet(item);
  }

  return (
    <ListCard>
      {sortedLines.map((line) => (
        <CoveredIngredientRow
          key={line.key}
          ingredient={line}
          subtitle={formatRecipeNames(line)}
          onPress={() => editPantryItem(line)}
        />
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 8 },
  header: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.workoutTint,
  },
  title: { flex: 1 },
}));
