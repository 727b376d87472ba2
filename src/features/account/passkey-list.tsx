import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import type { Passkey } from '@/api/generated/schema';
import { ListCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { formatDate } from '@/domain/date-format';
import { toLocalDate } from '@/domain/dates';

const EXPLANATION = 'A passkey signs you in with your face, fingerprint or screen lock.';

function formatTimestamp(timestamp: string): string {
  return formatDate(toLocalDate(new Date(timestamp)), 'dayMonthYear');
}

function describeUse({ createdAt, lastUsedAt }: Passkey): string {
  const lastUse = lastUsedAt ? `Last used ${formatTimestamp(lastUsedAt)}` : 'Not used yet';
  return `Added ${formatTimestamp(createdAt)}\n${lastUse}`;
}

type Props = { passkeys: Passkey[]; onRemove: (passkey: Passkey) => unknown };

export function PasskeyList({ passkeys, onRemove }: Props) {
  if (passkeys.length === 0) {
    return (
      <View style={styles.empty}>
        <IconTile icon={KeyRound} area="checkIn" size={88} />
        <Text role="heading" variant="headingSmall" align="center" style={styles.emptyTitle}>
          No passkeys yet
        </Text>
        <Text color="textSecondary" align="center">
          {EXPLANATION}
        </Text>
      </View>
    );
  }

  return (
    <>
      <Text color="textSecondary">{EXPLANATION}</Text>
      <ListCard>
        {passkeys.map((passkey) => (
          <ListRow
            key={passkey.id}
            title={passkey.name}
            subtitle={describeUse(passkey)}
            icon={KeyRound}
            area="checkIn"
            trailing={
              <IconButton
                icon={Trash}
                label={`Remove ${passkey.name}`}
                color="mealAccent"
                onPress={() => onRemove(passkey)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 12 },
  emptyTitle: { marginTop: 8 },
});
