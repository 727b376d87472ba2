import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import type { RecipeIngredient } from '@/api/generated/schema';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatAmount } from '@/domain/ingredients/amount-format';
import type { IngredientTable } from '@/domain/ingredients/ingredient-table';
import { capitaliseName } from '@/domain/names';
import { formatMacros } from '@/domain/recipes/macro-format';
import { calculateIngredientMacros } from '@/domain/recipes/nutrients';
import { createThemedStyles } from '@/hooks/use-colors';
import { useProfile } from '@/hooks/use-profile';

type Props = { ingredient: RecipeIngredient; table: IngredientTable; onEdit: () => void; onLookUp: () => unknown };

export function IngredientRow({ ingredient, table, onEdit, onLookUp }: Props) {
  const styles = useStyles();
  const { units } = useProfile();
  const macros = calculateIngredientMacros(table, ingredient);
  const kcalText = macros ? formatMacros(macros).kcal : null;

  return (
    <View style={styles.row}>
      <View style={styles.ingredient}>
        <ListRow
          title={capitaliseName(ingredient.name)}
          trailing={ingredient.qty > 0 && <Badge label={formatAmount(ingredient, units)} />}
          onPress={onEdit}
        />
      </View>
      <Touchable
        aria-label={`Look up ${ingredient.name}, ${kcalText ? `${kcalText} kcal` : 'not counted'}`}
        onPress={onLookUp}
        style={styles.lookup}
      >
        {kcalText ? (
          <Text variant="bodySmall" weight="bold" isTabular>
            {kcalText}
          </Text>
        ) : (
          <Icon icon={Search} size={18} color="mealAccent" />
        )}
        <Text variant="caption" weight={kcalText ? 'medium' : 'bold'} color={kcalText ? 'textSecondary' : 'mealAccent'}>
          {kcalText ? 'kcal' : 'Look up'}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  ingredient: { flex: 1 },
  lookup: {
    minWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    backgroundColor: colors.surfaceMuted,
  },
}));
