import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { OFFLINE_MESSAGE } from '@/api/errors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

export function OfflineNotice({ onRetry }: { onRetry: () => Promise<unknown> }) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon icon={CloudOff} color="textSecondary" />
      <Text role="alert" variant="bodySmall" weight="bold" style={styles.message}>
        {OFFLINE_MESSAGE}
      </Text>
      <Button label="Retry" variant="outline" size="small" onPress={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    paddingLeft: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  message: { flex: 1 },
}));
