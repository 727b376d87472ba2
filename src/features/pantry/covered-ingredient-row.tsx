import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { formatAmount } from '@/domain/ingredients/amount-format';
import type { Amount } from '@/domain/ingredients/units';
import { capitaliseName } from '@/domain/names';
import type { Coverage } from '@/domain/shopping/coverage';
import { useProfile } from '@/hooks/use-profile';

type Props = { ingredient: Amount & Coverage & { name: string }; subtitle?: string; onPress?: () => void };

/** An ingredient with its amount, marked when the member has it. */
export function CoveredIngredientRow({ ingredient, subtitle, onPress }: Props) {
  const { units } = useProfile();
  return (
    <ListRow
      title={capitaliseName(ingredient.name)}
      subtitle={subtitle}
      maxSubtitleLines={2}
      onPress={onPress}
      trailing={
        <>
          <View style={ingredient.coverage === 'check_amount' ? styles.stacked : styles.inline}>
            {ingredient.coverage !== 'missing' && (
              <Text variant="caption" weight="bold" color="workoutAccent">
                {ingredient.coverage === 'have' ? 'have' : 'check amount'}
              </Text>
            )}
            {ingredient.qty > 0 && <Badge label={formatAmount(ingredient, units)} />}
          </View>
          {onPress && <Icon icon={ChevronRight} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2 },
});
